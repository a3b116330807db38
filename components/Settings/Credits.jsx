import { useLingui } from "@lingui/react/macro";
import TopicList from "./TopicList";

export default function Credits() {
  const { t } = useLingui();
  const topics = [
    {
      title: t`Word sketches`,
      text: t`Redrawn from Pencilday's own drawings and from OpenMoji (CC BY-SA 4.0, openmoji.org), Hugeicons (MIT), Lucide and Lucide Lab (ISC), Tabler Icons (MIT) and IconPark (Apache 2.0). A sketch adapted from OpenMoji is also under CC BY-SA 4.0.`
    },
    {
      title: t`Words and lettering`,
      text: t`WordNet by Princeton University (WordNet licence), Emojibase (MIT) with Unicode CLDR data, SUBTLEX-US word frequencies (ISC), and the List of Dirty, Naughty, Obscene, and Otherwise Bad Words (CC BY 4.0, with changes). Lettering uses EMS Allure and EMS Elfin by Sheldon B. Michaels (SIL Open Font License), KanjiVG by Ulrich Apel (CC BY-SA 3.0, kanjivg.tagaini.net) and Hanzi Writer data from Make Me a Hanzi (Arphic Public License). Lettering adapted from KanjiVG is also under CC BY-SA 3.0.`
    },
    {
      title: t`Type and icons`,
      text: t`Caveat, Inter, Klee One, Ma Shan Zheng and Nanum Pen Script (SIL Open Font License 1.1) and Feather icons (MIT).`
    },
    {
      title: t`Software`,
      text: t`Built with React Native and Expo (MIT), Notifee (Apache 2.0), Simplify.js (BSD 2-Clause) and other open-source libraries.`
    }
  ];
  return <TopicList title={t`Credits and licences`} topics={topics} isSmallPrint />;
}
