import { splitList } from "./tokenize.js";

const IRREGULAR_FORMS = new Map(
  splitList(`
    am:be are:be ate:eat awoke:wake babysat:babysit beaten:beat been:be bit:bite blew:blow
    blown:blow bled:bleed bought:buy broke:break broken:break brought:bring built:build burnt:burn
    came:come caught:catch children:child chose:choose dealt:deal did:do does:do doing:do done:do
    drank:drink drawn:draw dreamt:dream drew:draw driven:drive drove:drive dug:dig eaten:eat
    fallen:fall fed:feed feet:foot fell:fall felt:feel flew:fly flown:fly forgave:forgive
    forgiven:forgive forgot:forget fought:fight found:find froze:freeze gave:give given:give goes:go
    goin:go going:go gone:go got:get gotten:get grew:grow grown:grow had:have has:have heard:hear
    held:hold hid:hide hung:hang is:be kept:keep knew:know knives:knife laid:lay learnt:learn
    left:leave lent:lend lost:lose made:make men:man met:meet mice:mouse overate:overeat
    overcame:overcome paid:pay ran:run ridden:ride rode:ride said:say sang:sing sat:sit saw:see
    seen:see sent:send sewn:sew shelves:shelf shone:shine shook:shake shot:shoot slept:sleep
    sold:sell spent:spend spilt:spill spoke:speak spoken:speak stole:steal stood:stand sung:sing
    swam:swim swept:sweep swum:swim taken:take taught:teach teeth:tooth threw:throw thrown:throw
    told:tell took:take understood:understand was:be went:go wept:weep were:be wives:wife woke:wake
    woken:wake wolves:wolf won:win wore:wear worn:wear written:write wrote:write
  `).map((pair) => pair.split(":"))
);

// [pattern, replacements]. The first pattern that matches gives the candidate base forms.
const SUFFIX_RULES = [
  [/^(.{2,})(?:ies|ied|ier|iest)$/, ["$1y", "$1ie"]],
  [/^(.+(?:ch|sh|ss|x|z|o|us))es$/, ["$1e", "$1"]],
  [/^(.{2,}[^su])s$/, ["$1"]],
  [/^(.+)([^aeiou])\2(?:ed|ing?|est)$/, ["$1$2$2", "$1$2"]],
  // A short syllable would have doubled its consonant: "stared" is "stare" and never "star".
  [/^([^aeiou]*[aeiou][^aeiouwxy])(?:ed|ing?|est)$/, ["$1e"]],
  [/^(.{2,})(?:ed|est)$/, ["$1", "$1e"]],
  [/^(.{3,})ing?$/, ["$1", "$1e"]]
];

/**
 * Returns `word` followed by its candidate base forms. A candidate need not be an English word,
 * because it is only used as a lookup key. Unlike a stemmer, this leaves the keys untouched, so
 * "booked" can be a different cue from "book" and the index needs no stemming pass.
 */
export function listWordForms(word) {
  if (IRREGULAR_FORMS.has(word)) return [word, IRREGULAR_FORMS.get(word)];
  const rule = SUFFIX_RULES.find(([pattern]) => pattern.test(word));
  if (!rule) return [word];
  const [pattern, replacements] = rule;
  return [word, ...replacements.map((replacement) => word.replace(pattern, replacement))];
}
