import { useLingui } from "@lingui/react/macro";
import { useRef } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useLayoutSize from "../../hooks/common/useLayoutSize";
import usePictureExport from "../../hooks/picture/usePictureExport";
import BottomActions from "../common/BottomActions";
import LoadingView from "../common/LoadingView";
import NotFoundScreen from "../common/NotFoundScreen";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";
import { PICTURE_WIDTH } from "./PictureFrame";

const ESTIMATED_SIZE = { width: PICTURE_WIDTH, height: 600 };

/** Shows `Picture`, which has one size on every phone, scaled to fit, and exports it. */
export default function PicturePreview({ period, query, Picture }) {
  const { t } = useLingui();
  const styles = useStyles();
  const pictureRef = useRef(null);
  const { data, error, refetch } = query;
  const { saveToPhotos, share } = usePictureExport(pictureRef);
  const [area, handleAreaLayout] = useLayoutSize(ESTIMATED_SIZE);
  const [picture, handlePictureLayout] = useLayoutSize(ESTIMATED_SIZE);
  const scale = Math.min(1, area.width / picture.width, area.height / picture.height);
  if (data === null) return <NotFoundScreen />;

  return (
    <Screen>
      <TopBar title={t`Your picture`} isModal />
      {error && <ReadErrorView onRetry={refetch} />}
      {!error && !data && <LoadingView />}
      {data && (
        <>
          <View style={styles.area} onLayout={handleAreaLayout}>
            <View
              accessible
              role="img"
              aria-label={t`Preview of the picture`}
              style={[styles.sheet, { transform: [{ scale }] }]}
            >
              <Picture
                ref={pictureRef}
                period={period}
                data={data}
                onLayout={handlePictureLayout}
              />
            </View>
          </View>
          <BottomActions
            buttons={[
              { label: t`Share`, icon: "share", variant: "secondary", onPress: share },
              { label: t`Save to Photos`, onPress: saveToPhotos }
            ]}
          />
        </>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: 16,
    marginVertical: 4
  },
  sheet: {
    position: "absolute",
    boxShadow: `0 0 0 1px ${colors.border}, 0 6px 20px ${colors.shadow}`
  }
}));
