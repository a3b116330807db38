import { useLingui } from "@lingui/react/macro";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import Notice from "../common/Notice";

/** Says that the shown `scope`, "day", "month", "year" or "diary", has unreadable parts. */
export default function DamageNotice({ scope, style }) {
  const { t } = useLingui();
  const messages = {
    day: t`Part of this day couldn't be read. It stays on your phone, and a backup may restore it.`,
    month: t`Part of this month couldn't be read. It stays on your phone, and a backup may restore it.`,
    year: t`Part of this year couldn't be read. It stays on your phone, and a backup may restore it.`,
    diary: t`Part of your diary couldn't be read. It stays on your phone, and a backup may restore it.`
  };
  return <Notice message={messages[scope]} maxScale={MAX_COMPACT_FONT_SCALE} style={style} />;
}
