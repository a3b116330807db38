import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import TextLink from "../common/TextLink";

/** Offers Import on the empty Month. */
export default function ImportLink() {
  const { t } = useLingui();
  return <TextLink label={t`Import a diary`} onPress={() => router.navigate("/import")} />;
}
