import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from "../../constants/layout";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import AppText from "../common/AppText";
import LoadingView from "../common/LoadingView";
import Pager from "../common/Pager";
import Stepper from "../common/Stepper";
import BookPage from "./BookPage";

const CONTROLS_HEIGHT = 412;
const MIN_PAGE_HEIGHT = 230;
const SHADOW_MARGIN = 10;

/** The book's pages, one at a time. `pages` is undefined while they are laid out. */
export default function BookPreview({ pages, paperSize, palette }) {
  const { t } = useLingui();
  const frame = useSafeFrame();
  const [selectedNumber, setSelectedNumber] = useState(1);
  const aspectRatio = paperSize.width / paperSize.height;
  const height = Math.min(
    Math.max(MIN_PAGE_HEIGHT, frame.height - CONTROLS_HEIGHT),
    (frame.width - 2 * SCREEN_PADDING) / aspectRatio
  );
  const sizeStyle = { height: height + 2 * SHADOW_MARGIN + TOUCH_TARGET_SIZE };
  if (!pages) {
    return (
      <View style={sizeStyle}>
        <LoadingView />
      </View>
    );
  }

  const pageCount = pages.length;
  const pageNumber = Math.min(selectedNumber, pageCount);
  const previous = pageNumber > 1 ? pageNumber - 1 : null;
  const next = pageNumber < pageCount ? pageNumber + 1 : null;
  const renderPage = (number) => (
    <View style={styles.page}>
      <BookPage
        elements={pages[number - 1]}
        palette={palette}
        width={height * aspectRatio}
        height={height}
      />
    </View>
  );

  return (
    <View style={sizeStyle}>
      <Pager
        current={pageNumber}
        previous={previous}
        next={next}
        onChange={setSelectedNumber}
        renderPage={renderPage}
        testID="book-pager"
      />
      <Stepper
        previousLabel={t`Previous page`}
        nextLabel={t`Next page`}
        onPrevious={previous && (() => setSelectedNumber(previous))}
        onNext={next && (() => setSelectedNumber(next))}
      >
        <AppText
          variant="caption"
          color="textSecondary"
          aria-live="polite"
          isCentered
          isCompact
          style={styles.pageNumber}
        >
          {t`Page ${pageNumber} of ${pageCount}`}
        </AppText>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", justifyContent: "center" },
  pageNumber: { minWidth: 120 }
});
