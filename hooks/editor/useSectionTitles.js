import { useLingui } from "@lingui/react/macro";

/** Returns the title of each section of the Library tab, by its id. */
export default function useSectionTitles() {
  const { t } = useLingui();
  return {
    suggested: t`For your line`,
    recent: t`Recent`,
    own: t({ message: "Yours", comment: "Title of the drawings that the user made" }),
    feelings: t`Feelings`,
    weather: t`Weather and sky`,
    meals: t`Meals`,
    treats: t`Drinks and treats`,
    people: t`People and love`,
    home: t`Home and chores`,
    work: t`Work and study`,
    health: t`Sport and health`,
    hobbies: t`Hobbies`,
    travel: t`Travel and places`,
    nature: t`Animals and plants`,
    celebrations: t`Celebrations and seasons`
  };
}
