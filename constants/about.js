export const PRIVACY_TOPICS = [
  {
    title: "Your diary stays on your phone",
    text: "There is no account, no advertising and no tracking. Drawings are suggested on the phone, so your line is never sent."
  },
  {
    title: "Only one word is ever sent",
    text: "When you ask for a sketch in the Word tab, that word goes to our server. It keeps neither the word nor your address."
  },
  {
    title: "The lock keeps it private",
    text: "With the face lock on, the diary is hidden in the app switcher. On Android this also blocks screenshots."
  },
  {
    title: "Backups are yours",
    text: "The diary is included in your phone's own system backup, so it can move with you to a new phone, though Android leaves out a very large diary. Pencilday's backup goes only to the storage that you choose. That file has no password, so keep it somewhere private."
  }
];

export const CREDITS = [
  {
    title: "Word sketches",
    text: "Redrawn from Pencilday's own drawings and from OpenMoji (CC BY-SA 4.0, openmoji.org), Hugeicons (MIT), Lucide and Lucide Lab (ISC), Tabler Icons (MIT) and IconPark (Apache 2.0). A sketch adapted from OpenMoji is also under CC BY-SA 4.0."
  },
  {
    title: "Words and lettering",
    text: "WordNet by Princeton University (WordNet licence), Emojibase (MIT) with Unicode CLDR data, SUBTLEX-US word frequencies (ISC), and the List of Dirty, Naughty, Obscene, and Otherwise Bad Words (CC BY 4.0, with changes). Lettering uses EMS Allure and EMS Elfin by Sheldon B. Michaels (SIL Open Font License)."
  },
  {
    title: "Type and icons",
    text: "Caveat and Inter (SIL Open Font License 1.1) and Feather icons (MIT)."
  },
  {
    title: "Software",
    text: "Built with React Native and Expo (MIT), Notifee (Apache 2.0), Simplify.js (BSD 2-Clause) and other open-source libraries."
  }
];
