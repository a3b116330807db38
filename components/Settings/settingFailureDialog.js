export const SETTING_FAILURE_DIALOG = {
  title: "Couldn't change that",
  message: "The setting is as it was. Check that your phone has free space and try again."
};
