import { listCompoundSplits } from "../compound.js";
import { MatchType } from "../match-type.js";
import { tokenize } from "../tokenize.js";
import { getDominantSense, getEverydaySynsets, isConcrete, isInstance } from "./rank-senses.js";
import { Pointer } from "./wordnet.js";

const MAX_PARENT_DISTANCE = 10;
// A class with more descendants than this is too diverse for one picture ("device", "person").
const MAX_DESCENDANT_COUNT = 60;
const MAX_DESCENDANT_COUNT_FOR_GRANDCHILDREN = 25;

/** Resolves words that have no curated entry through their WordNet relations. */
export class WordNetResolver {
  #wordNet;
  #curatedMatches;
  /** Maps a synset to the picture that stands for it: {targets, maxDistance}. */
  #anchors = new Map();
  #broadClasses = new Map();

  constructor({ wordNet, data, curatedMatches }) {
    this.#wordNet = wordNet;
    this.#curatedMatches = curatedMatches;
    for (const { name, senses } of data.subjects) {
      for (const sense of senses) this.#addAnchor(wordNet.findSynset(sense), [[name]], 2);
    }
    for (const { sense, maxDistance, subject } of data.parents) {
      this.#broadClasses.set(wordNet.findSynset(sense), { targets: [[subject]], maxDistance });
    }
    this.#addCuratedAnchors(data.subjects);
  }

  #addAnchor(synset, targets, maxDistance) {
    if (this.#anchors.has(synset)) return;
    const descendantCount = this.#wordNet.countDescendants(synset);
    let allowedDistance = maxDistance;
    if (descendantCount > MAX_DESCENDANT_COUNT_FOR_GRANDCHILDREN) allowedDistance = 1;
    if (descendantCount > MAX_DESCENDANT_COUNT) allowedDistance = 0;
    this.#anchors.set(synset, { targets, maxDistance: allowedDistance });
  }

  /** A curated word lends its picture to its dominant sense. The least ambiguous word wins. */
  #addCuratedAnchors(subjects) {
    const namesWithSenses = new Set(
      subjects.filter(({ senses }) => senses.length > 0).map(({ name }) => name)
    );
    const candidates = [...this.#curatedMatches]
      .filter(([term]) => !namesWithSenses.has(term))
      .map(([term, { targets }]) => ({ targets, ...getDominantSense(term, this.#wordNet) }))
      .filter(({ synset }) => synset)
      .sort((first, second) => second.share - first.share);
    for (const { synset, targets } of candidates) this.#addAnchor(synset, targets, 1);
  }

  #findAnchorTargets(synsets) {
    return synsets.map((synset) => this.#anchors.get(synset)).find(Boolean)?.targets;
  }

  /** The synset itself, then the same idea in another word class or as a similar adjective. */
  #findSynonym(synset, term) {
    const related = [synset];
    if (!isConcrete(synset) && !isInstance(synset)) {
      const symbols = [Pointer.DERIVATION, Pointer.PERTAINYM];
      related.push(...this.#wordNet.getRelated(synset, symbols, term));
    }
    if (synset.isSatellite) related.push(...this.#wordNet.getRelated(synset, [Pointer.SIMILAR]));
    return this.#findAnchorTargets(related);
  }

  #findParent(synset) {
    let ancestors = [synset];
    for (let distance = 0; distance <= MAX_PARENT_DISTANCE; distance += 1) {
      const anchor = ancestors
        .flatMap((ancestor) => [this.#anchors.get(ancestor), this.#broadClasses.get(ancestor)])
        .find((candidate) => candidate?.maxDistance >= distance);
      if (anchor) return anchor.targets;
      ancestors = ancestors.flatMap((ancestor) =>
        this.#wordNet.getRelated(ancestor, [Pointer.HYPERNYM, Pointer.INSTANCE_HYPERNYM])
      );
    }
    return undefined;
  }

  /** Accepts a part of a closed compound if WordNet uses it to describe the whole: not "carpet". */
  #findCompoundPart(synset, term) {
    if (term.includes(" ") || isInstance(synset)) return undefined;
    const hypernyms = this.#wordNet.getRelated(synset, [Pointer.HYPERNYM]);
    const description = [
      synset.definition,
      ...[synset, ...hypernyms].flatMap(({ terms }) => terms)
    ];
    const descriptionWords = new Set(tokenize(description.join(" ")));
    const splits = listCompoundSplits(term).filter(({ modifier, head }) =>
      [modifier, head].every((part) => this.#wordNet.sensesByTerm.has(part))
    );
    const part = [...splits.map(({ head }) => head), ...splits.map(({ modifier }) => modifier)]
      .filter((word) => descriptionWords.has(word) || descriptionWords.has(`${word}s`))
      .find((word) => this.#curatedMatches.has(word));
    return this.#curatedMatches.get(part)?.targets;
  }

  /** Returns {matchType, targets} for the most likely sense that has a picture, or undefined. */
  resolve(term) {
    const steps = [
      [MatchType.SYNONYM, (synset) => this.#findSynonym(synset, term)],
      [MatchType.PARENT, (synset) => this.#findParent(synset)],
      [MatchType.COMPOUND, (synset) => this.#findCompoundPart(synset, term)]
    ];
    for (const synset of getEverydaySynsets(term, this.#wordNet)) {
      for (const [matchType, findTargets] of steps) {
        const targets = findTargets(synset);
        if (targets) return { matchType, targets };
      }
    }
    return undefined;
  }
}
