// CommonJS, so that plain Node runs it too. Metro evaluates a module on its first require() and
// resolves literal paths only. docs/suggestions.md describes the files.
const LOADERS = {
  en: {
    care: () => require("./en/care.json"),
    drawingNames: () => require("./en/drawingNames.json"),
    functionWords: () => require("./en/functionWords.json"),
    grammar: () => require("./en/grammar.json"),
    painModel: () => require("./en/painModel.json"),
    sketchableWords: () => require("./en/sketchableWords.json"),
    vocabulary: () => require("./en/vocabulary.json")
  },
  es: {
    care: () => require("./es/care.json"),
    drawingNames: () => require("./es/drawingNames.json"),
    functionWords: () => require("./es/functionWords.json"),
    grammar: () => require("./es/grammar.json"),
    painModel: () => require("./es/painModel.json"),
    sketchableWords: () => require("./es/sketchableWords.json"),
    vocabulary: () => require("./es/vocabulary.json")
  },
  pt: {
    care: () => require("./pt/care.json"),
    drawingNames: () => require("./pt/drawingNames.json"),
    functionWords: () => require("./pt/functionWords.json"),
    grammar: () => require("./pt/grammar.json"),
    painModel: () => require("./pt/painModel.json"),
    sketchableWords: () => require("./pt/sketchableWords.json"),
    vocabulary: () => require("./pt/vocabulary.json")
  },
  fr: {
    care: () => require("./fr/care.json"),
    drawingNames: () => require("./fr/drawingNames.json"),
    functionWords: () => require("./fr/functionWords.json"),
    grammar: () => require("./fr/grammar.json"),
    painModel: () => require("./fr/painModel.json"),
    sketchableWords: () => require("./fr/sketchableWords.json"),
    vocabulary: () => require("./fr/vocabulary.json")
  },
  de: {
    care: () => require("./de/care.json"),
    drawingNames: () => require("./de/drawingNames.json"),
    functionWords: () => require("./de/functionWords.json"),
    grammar: () => require("./de/grammar.json"),
    painModel: () => require("./de/painModel.json"),
    sketchableWords: () => require("./de/sketchableWords.json"),
    vocabulary: () => require("./de/vocabulary.json")
  },
  ja: {
    care: () => require("./ja/care.json"),
    drawingNames: () => require("./ja/drawingNames.json"),
    functionWords: () => require("./ja/functionWords.json"),
    grammar: () => require("./ja/grammar.json"),
    painModel: () => require("./ja/painModel.json"),
    sketchableWords: () => require("./ja/sketchableWords.json"),
    vocabulary: () => require("./ja/vocabulary.json")
  },
  ko: {
    care: () => require("./ko/care.json"),
    drawingNames: () => require("./ko/drawingNames.json"),
    functionWords: () => require("./ko/functionWords.json"),
    grammar: () => require("./ko/grammar.json"),
    painModel: () => require("./ko/painModel.json"),
    sketchableWords: () => require("./ko/sketchableWords.json"),
    vocabulary: () => require("./ko/vocabulary.json")
  },
  zh: {
    care: () => require("./zh/care.json"),
    drawingNames: () => require("./zh/drawingNames.json"),
    functionWords: () => require("./zh/functionWords.json"),
    grammar: () => require("./zh/grammar.json"),
    painModel: () => require("./zh/painModel.json"),
    sketchableWords: () => require("./zh/sketchableWords.json"),
    vocabulary: () => require("./zh/vocabulary.json")
  }
};

/** Returns the content of `locales/<language>/<fileName>.json`. */
exports.loadWordData = (language, fileName) => LOADERS[language][fileName]();

exports.loadEmojiCues = () => require("./emojiCues.json");

/** Returns the library, which holds the slugs and the English names and tags. */
exports.loadLibraryItems = () => require("../assets/library.json");
