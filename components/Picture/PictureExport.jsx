import { useLingui } from "@lingui/react/macro";
import { useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import usePictureExport from "../../hooks/picture/usePictureExport";
import { getPeriodType } from "../../utils/dates/periods";
import DamageNotice from "../Calendar/DamageNotice";
import BottomActions from "../common/BottomActions";
import PeriodPicture from "./PeriodPicture";
import PictureFrame, { PICTURE_WIDTH } from "./PictureFrame";
import PicturePreview from "./PicturePreview";

const EXPORT_PIXEL_WIDTH = 2160;

/**
 * The preview and its buttons. A capture has only the pixels of its view, so the captured view is a
 * second copy, laid out beside the screen at EXPORT_PIXEL_WIDTH.
 */
export default function PictureExport({ period, mode, content }) {
  const { t } = useLingui();
  const exportViewRef = useRef(null);
  const { saveToPhotos, share } = usePictureExport(exportViewRef);
  const { daysByDate, isDamaged } = content;
  const hasWordSketch =
    mode !== "feelings" &&
    [...daysByDate.values()].some(({ entry }) => entry.sketchSource === "generated");
  const exportZoom = EXPORT_PIXEL_WIDTH / (PICTURE_WIDTH * PixelRatio.get());
  const picture = <PeriodPicture period={period} daysByDate={daysByDate} mode={mode} />;

  return (
    <>
      {isDamaged && <DamageNotice scope={getPeriodType(period)} style={styles.notice} />}
      <PicturePreview>
        <PictureFrame hasWordSketch={hasWordSketch} testID="picture">
          {picture}
        </PictureFrame>
      </PicturePreview>
      <View aria-hidden style={styles.offscreen}>
        <PictureFrame
          ref={exportViewRef}
          zoom={exportZoom}
          hasWordSketch={hasWordSketch}
          testID="exported-picture"
        >
          {picture}
        </PictureFrame>
      </View>
      <BottomActions
        buttons={[
          { label: t`Share`, icon: "share", variant: "secondary", onPress: share },
          { label: t`Save to Photos`, onPress: saveToPhotos }
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_PADDING, marginBottom: 8 },
  offscreen: { position: "absolute", top: 0, right: "100%" }
});
