import { listCompoundSplits } from "../../src/lexicon/compound.js";
import { isFunctionWord } from "../../src/lexicon/function-words.js";
import { MatchType } from "../../src/lexicon/match-type.js";
import { tokenize } from "../../src/lexicon/tokenize.js";
import { getDominantSense, getFrequentSynsets, isConcrete, isInstance } from "./rank-senses.js";
import { getStem, LexicographerFile, Pointer } from "./wordnet.js";

const MAX_PARENT_DISTANCE = 10;
// A class with more descendants than these limits is too diverse for one picture ("device").
const MAX_DESCENDANT_COUNT = 60;
const MAX_NARROW_DESCENDANT_COUNT = 15;
// The hyponyms of these classes resemble each other. Those of an abstract class or a verb do not.
const HOMOGENEOUS_FILES = new Set([
  LexicographerFile.NOUN_FEELING,
  LexicographerFile.NOUN_OBJECT,
  LexicographerFile.NOUN_PHENOMENON,
  LexicographerFile.VERB_EMOTION,
  LexicographerFile.VERB_WEATHER
]);

/** Resolves words that have no curated entry through their WordNet relations. */
export class WordNetResolver {
  #wordNet;
  #curatedMatches;
  /** Maps a synset to {targets, maxDistance}, which covers hyponyms up to `maxDistance` levels down. */
  #picturesBySynset = new Map();
  #picturesByBroadClass = new Map();

  constructor({ wordNet, data, curatedMatches }) {
    this.#wordNet = wordNet;
    this.#curatedMatches = curatedMatches;
    for (const { sense, maxDistance, subject } of data.parents) {
      this.#picturesByBroadClass.set(wordNet.findSynset(sense), {
        targets: [[subject]],
        maxDistance
      });
    }
    this.#indexSubjectSenses(data.subjects);
    this.#indexDominantSenses(data.subjects);
  }

  #addPicture(synset, targets, maxDistance) {
    if (!this.#picturesBySynset.has(synset))
      this.#picturesBySynset.set(synset, { targets, maxDistance });
  }

  #indexSubjectSenses(subjects) {
    for (const { name, senses } of subjects) {
      for (const synset of senses.map((sense) => this.#wordNet.findSynset(sense))) {
        const descendantCount = this.#wordNet.countDescendants(synset);
        let maxDistance = 0;
        if (descendantCount <= MAX_DESCENDANT_COUNT) maxDistance = 1;
        if (descendantCount <= MAX_NARROW_DESCENDANT_COUNT) maxDistance = 2;
        this.#addPicture(synset, [[name]], maxDistance);
      }
    }
  }

  /** Maps the dominant sense of each curated word to its picture, least ambiguous word first. */
  #indexDominantSenses(subjects) {
    const namesWithSenses = new Set(
      subjects.filter(({ senses }) => senses.length > 0).map(({ name }) => name)
    );
    const candidates = [...this.#curatedMatches]
      .filter(([term]) => !namesWithSenses.has(term))
      .map(([term, { targets }]) => ({ targets, ...getDominantSense(term, this.#wordNet) }))
      .filter(({ synset }) => synset)
      .sort((first, second) => second.share - first.share);
    for (const { synset, targets } of candidates) {
      this.#addPicture(synset, targets, this.#hasSimilarHyponyms(synset) ? 1 : 0);
    }
  }

  #hasSimilarHyponyms(synset) {
    const isHomogeneous = isConcrete(synset) || HOMOGENEOUS_FILES.has(synset.lexicographerFile);
    return isHomogeneous && this.#wordNet.countDescendants(synset) <= MAX_DESCENDANT_COUNT;
  }

  #describesFeeling(adjectiveSynset) {
    return this.#wordNet
      .getRelated(adjectiveSynset, [Pointer.DERIVATION])
      .some(({ lexicographerFile }) => lexicographerFile === LexicographerFile.NOUN_FEELING);
  }

  /** The synset itself, the same stem in another word class, or a similar adjective of feeling. */
  #findSynonym(synset, term) {
    const related = [synset];
    if (!isConcrete(synset) && !isInstance(synset)) {
      const stem = getStem(term);
      const derivations = this.#wordNet.getRelated(
        synset,
        [Pointer.DERIVATION, Pointer.PERTAINYM],
        term
      );
      related.push(...derivations.filter(({ terms }) => terms[0].startsWith(stem)));
    }
    if (synset.isSatellite) {
      const heads = this.#wordNet.getRelated(synset, [Pointer.SIMILAR]);
      related.push(...heads.filter((head) => this.#describesFeeling(head)));
    }
    return related.map((candidate) => this.#picturesBySynset.get(candidate)).find(Boolean)?.targets;
  }

  #findParent(synset) {
    let ancestors = [synset];
    for (let distance = 0; distance <= MAX_PARENT_DISTANCE; distance += 1) {
      const picture = ancestors
        .flatMap((ancestor) => [
          this.#picturesBySynset.get(ancestor),
          this.#picturesByBroadClass.get(ancestor)
        ])
        .find((candidate) => candidate?.maxDistance >= distance);
      if (picture) return picture.targets;
      ancestors = ancestors.flatMap((ancestor) =>
        this.#wordNet.getRelated(ancestor, [Pointer.HYPERNYM, Pointer.INSTANCE_HYPERNYM])
      );
    }
    return undefined;
  }

  /**
   * Accepts a part of a closed compound, the head first, if it names a subject and WordNet uses it
   * to describe the whole: the "hole" of "rathole", but not the "pet" of "carpet".
   */
  #findCompoundPart(synset, term) {
    if (term.includes(" ") || !isConcrete(synset) || isInstance(synset)) return undefined;
    const splits = listCompoundSplits(term).filter(({ modifier, head }) =>
      [modifier, head].every(
        (part) => this.#wordNet.sensesByTerm.has(part) && !isFunctionWord(part)
      )
    );
    const hypernyms = this.#wordNet.getRelated(synset, [Pointer.HYPERNYM]);
    const description = [synset.definition, ...hypernyms.flatMap(({ terms }) => terms)];
    const descriptionWords = new Set(tokenize(description.join(" ")));
    return [...splits.map(({ head }) => head), ...splits.map(({ modifier }) => modifier)]
      .filter((part) => descriptionWords.has(part) || descriptionWords.has(`${part}s`))
      .map((part) => this.#curatedMatches.get(part))
      .find((match) => match?.matchType === MatchType.NAME)?.targets;
  }

  /** Returns {matchType, targets} for the most likely sense that has a picture, or undefined. */
  resolve(term) {
    const steps = [
      [MatchType.SYNONYM, (synset) => this.#findSynonym(synset, term)],
      [MatchType.PARENT, (synset) => this.#findParent(synset)],
      [MatchType.COMPOUND, (synset) => this.#findCompoundPart(synset, term)]
    ];
    for (const synset of getFrequentSynsets(term, this.#wordNet)) {
      const isPerson = synset.lexicographerFile === LexicographerFile.NOUN_PERSON;
      if (isPerson && isInstance(synset)) continue;
      for (const [matchType, findTargets] of steps) {
        const targets = findTargets(synset);
        if (targets) return { matchType, targets };
      }
    }
    return undefined;
  }
}
