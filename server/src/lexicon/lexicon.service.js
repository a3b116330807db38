import { Dependencies, Injectable } from "@nestjs/common";
import { ENGLISH } from "./languages.js";
import { LexiconRepository } from "./lexicon.repository.js";
import { resolveWord } from "./resolve-word.js";

@Injectable()
@Dependencies(LexiconRepository)
export class LexiconService {
  #repository;

  constructor(repository) {
    this.#repository = repository;
  }

  /** Resolves a word or phrase to drawable subjects. resolve-word.js describes the result. */
  resolveWord(word, language = ENGLISH) {
    return resolveWord(word, language, this.#repository);
  }
}
