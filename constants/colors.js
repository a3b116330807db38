export const LIGHT_COLORS = {
  background: "#FCF9F4",
  surface: "#FFFEFE",
  surfaceVariant: "#F3ECE3",
  surfaceRaised: "#FFFEFE",
  text: "#4A403A",
  textSecondary: "#7D6252",
  textDisabled: "#B9A99D",
  decoration: "#A78C7B",
  highlight: "#D68089",
  primary: "#AB4854",
  onPrimary: "#FFFFFF",
  onMoodDab: "#4A403A",
  primaryContainer: "#F8ECEC",
  inversePrimary: "#F3B9BF",
  border: "#ECE4DB",
  divider: "#D9CCBF",
  scrim: "rgba(42, 32, 26, 0.45)",
  shadow: "rgba(110, 80, 60, 0.12)"
};

export const DARK_COLORS = {
  background: "#1F1B19",
  surface: "#2B2623",
  surfaceVariant: "#38312D",
  surfaceRaised: "#4C433E",
  text: "#EFE6DC",
  textSecondary: "#C4AE9E",
  textDisabled: "#74665D",
  decoration: "#8A766A",
  highlight: "#D68089",
  primary: "#EBA3AB",
  onPrimary: "#2F1619",
  onMoodDab: "#1F1B19",
  primaryContainer: "#402C2D",
  inversePrimary: "#9C3B47",
  border: "#3D3632",
  divider: "#574C46",
  scrim: "rgba(0, 0, 0, 0.62)",
  shadow: "rgba(0, 0, 0, 0.3)"
};

export const ICON_BACKGROUND_COLOR = LIGHT_COLORS.background;
