import { Children, Fragment } from "react";
import { View } from "react-native";
import { LARGE_FONT_SCALE } from "../../constants/typography";
import { createThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Card from "../common/Card";

export default function SettingsSection({ title, children }) {
  const styles = useStyles();
  return (
    <View>
      {title && (
        <AppText
          variant="handwriting"
          color="textSecondary"
          role="heading"
          maxScale={LARGE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginLeft: 8, marginBottom: 2 },
  separator: { height: 1, marginHorizontal: 16, backgroundColor: colors.border }
}));
