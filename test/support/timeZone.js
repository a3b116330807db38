export const getProcessTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
