import { useLingui } from "@lingui/react/macro";
import { useDeferredValue, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useSketchStyle } from "../../contexts/SketchStyleContext";
import { useStoredState } from "../../contexts/StorageContext";
import useBook from "../../hooks/book/useBook";
import useBookExport from "../../hooks/book/useBookExport";
import useKeyboardVisible from "../../hooks/common/useKeyboardVisible";
import usePhonePreferences from "../../hooks/language/usePhonePreferences";
import { PAPER_SIZES, getDefaultPaper } from "../../utils/book/paper";
import { getPalette } from "../../utils/sketch/palette";
import { normalizeLabel } from "../../utils/text/entryText";
import DamageNotice from "../Calendar/DamageNotice";
import BottomActions from "../common/BottomActions";
import MessageView from "../common/MessageView";
import Notice from "../common/Notice";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";
import BookOptions from "./BookOptions";
import BookPreview from "./BookPreview";
import { PeriodStepper, PeriodTypeControl } from "./PeriodPicker";

export default function BookMaker({ period, onPeriodChange }) {
  const { t } = useLingui();
  const { region } = usePhonePreferences();
  const [options, setOptions] = useState({
    title: "",
    paper: getDefaultPaper(region),
    includesNotes: true
  });
  const title = normalizeLabel(options.title);
  const paperSize = PAPER_SIZES[options.paper];
  const palette = getPalette({ sketchStyle: useSketchStyle() });
  const { contents, pages, damageMessage, error, refetch } = useBook({
    period,
    title,
    includesNotes: options.includesNotes
  });
  // Drawing the cover again must not delay the title field.
  const previewPages = useDeferredValue(pages);
  const exportBook = useBookExport();
  const hasLostDays = useStoredState((state) => state.hasLostDays);
  const isTyping = useKeyboardVisible();
  const scrollRef = useRef(null);
  // While typing, the title field is the last control, under as much of the cover as fits.
  const revealTitleField = () => isTyping && scrollRef.current.scrollToEnd();
  const isEmpty = !error && contents?.days.length === 0;
  const hasBook = !error && !isEmpty;

  return (
    <Screen avoidsKeyboard>
      <TopBar>
        <PeriodStepper period={period} onChange={onPeriodChange} />
      </TopBar>
      <ScrollView
        ref={scrollRef}
        onLayout={revealTitleField}
        onContentSizeChange={revealTitleField}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PeriodTypeControl period={period} onChange={onPeriodChange} />
        {hasLostDays && <DamageNotice scope="diary" style={styles.notice} />}
        {damageMessage && <Notice message={damageMessage} style={styles.notice} />}
        {error && <ReadErrorView onRetry={refetch} />}
        {isEmpty && (
          <MessageView
            slug="book"
            title={t`No days to print`}
            message={t`A book needs at least one day. Choose another year or month, or draw a day first.`}
          />
        )}
        {hasBook && (
          <>
            <BookPreview
              key={period}
              pages={previewPages}
              paperSize={paperSize}
              palette={palette}
            />
            <BookOptions
              options={options}
              showsOnlyTitle={isTyping}
              hasNotes={contents?.days.some((day) => day.entry.note)}
              onChange={(changes) => setOptions({ ...options, ...changes })}
            />
          </>
        )}
      </ScrollView>
      {hasBook && !isTyping && (
        <BottomActions
          buttons={[
            {
              icon: "book-open",
              label: t`Make the PDF`,
              disabled: !pages,
              onPress: () => exportBook({ period, title, pages, paperSize, palette })
            }
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 2 },
  notice: { marginHorizontal: SCREEN_PADDING, marginTop: 10 }
});
