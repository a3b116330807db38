import { router, useLocalSearchParams } from "expo-router";
import { Suspense, lazy } from "react";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import Screen from "../../components/common/Screen";
import { getPeriodType } from "../../utils/dates/periods";

// The book's modules are evaluated when this screen first opens, not at launch.
const BookMaker = lazy(async () => require("../../components/Book/BookMaker"));

export default function BookScreen() {
  const { period } = useLocalSearchParams();
  if (!["year", "month"].includes(getPeriodType(period))) return <NotFoundScreen />;
  return (
    <Suspense fallback={<Screen />}>
      <BookMaker period={period} onPeriodChange={(value) => router.setParams({ period: value })} />
    </Suspense>
  );
}
