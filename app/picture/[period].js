import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import LoadingView from "../../components/common/LoadingView";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import ReadErrorView from "../../components/common/ReadErrorView";
import Screen from "../../components/common/Screen";
import TopBar from "../../components/common/TopBar";
import PictureExport from "../../components/Picture/PictureExport";
import usePictureQuery from "../../hooks/picture/usePictureQuery";

export default function PictureScreen() {
  const { t } = useLingui();
  const { period, mode } = useLocalSearchParams();
  const { data: content, error, refetch } = usePictureQuery(period);
  if (content === null) return <NotFoundScreen />;

  return (
    <Screen>
      <TopBar title={t`Your picture`} isModal />
      {error && <ReadErrorView onRetry={refetch} />}
      {!error && !content && <LoadingView />}
      {content && <PictureExport period={period} mode={mode} content={content} />}
    </Screen>
  );
}
