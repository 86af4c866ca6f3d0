import { terms } from './terms';

export const removing = terms(
  `remov(?:e|ed|ing)|delet(?:e|ed|ing)|get rid|lose|ditch|scrap|kill|axe|nix|bin|erase|omit|hide (?:it|this|that|the)|
   (?:take|leave|get|turn|switch|come) (?:[^ ]+ ){0,5}(?:out|off|away)(?! of the way| from| (?:of )?(?:her|his|the) )|take (?:that|this) [a-z]+ down$|
   (?:don't|do not|doesn't) (?:think we |really )?(?:need|want)(?! to| it to)|no need for|(?:not|isn't|aren't|no longer) (?:needed|necessary|relevant|wanted|valid)|
   (?:not|can't|shouldn't|mustn't|don't)(?: to| be| allowed to)? (?:shown?|display(?:ed)?|mention(?:ed)?|named|have any)(?! up)|strip (?:[^ ]+ ){0,3}out|unnecessary|redundant|
   pointless|adds nothing|(?:can|should|has to|needs to|must|gotta) go(?= *$| entirely| altogether| completely| too)|
   (?:do|live|better|go|try it) (?:without|with no)|^no(?= (?!need|idea|one|way|problem|notes?|more|longer|change|time)[a-z§¶]+(?: (?:at|in|on|for|please|here|over)\\b.*)?$)|(?:sound|audio|music) off|sec(?:ond)?s? out`,
  `消し[てたちで]|消す|削除|[い要]らな|[い要]りません|不要|余計|(?<!く)(?:なく|無く)(?:し|ても|てい)|外し|はずし|取って|取り除|(?:なし|無し|ナシ)[でに]|省[いき]|
   抜いて|必要な[いく]|オフに|伏せ|非表示|(?:出さ|載せ|入れ|表示し|使わ)ない(?:こと|方|よう|で(?:ください|$))`,
);

export const cutting = terms(
  `(?<!(?:the|this|that|a|final|first|rough|jump|hard|new|great|nice|good|latest|is|gets|getting|are|being|(?<!(?:can|could|should|shall) )we) )(?:cut|trim)(?!s| to (?:her|his|the|an?) | off (?:at|by|on)| off *$)|
   cutting|trimming|be (?:cut|trimmed)|chop|snip|skip|drop|lop|shave`,
  '(?<![のな])カット(?:し|で|を?お願|$)|削[っりるれ]|切っ[てち]|切り(?:取|落|詰|た|ま)|詰め|トリミング|トリム|飛ばし',
);

export const describing = terms(
  "is|are|was|it's|that's|looks?|seems?|feels?|sits|has",
  'ます|です|いる|てる',
);

export const muting = terms(
  'muted?|silence (?:the|this|it|that)|silent|no (?:sound|audio)',
  'ミュート|無音に|消音',
);

export const moving = terms(
  'mov(?:e|ed|ing)|shift(?:ed)?|nudge|slide|scoot|reposition|relocate|drag|bring|push|pull|put|place|belongs?|sit|live|go|tuck|stick',
  '移動|移し|動か|ずら|寄せ|置い|置く|配置|持って|逃が',
);

export const leaving = terms(
  'disappear[a-z]*|vanish[a-z]*|gone|go(?:es)?(?: away| off)?|leaves|can leave|ends?|off|out|lose|remove|clear|drop',
  '消え|消し|消す|終わ',
);

export const arriving = terms(
  'appears?|(?:comes?|bring|kicks?|pops?|shows?) (?:[^ ]+ ){0,3}(?:in|on|up)|start(?:s|ing)?|begins?|show|arrives?|lands?|have',
  '出(?:る|て|し|す)|から|開始|始[まめ]|タイミング',
);

export const staying = terms(
  'stay[a-z]*|screen|up|on|keep|leave|hold|longer|time|show[a-z]*|for|there|lasts?|around|sec(?:ond)?s?',
  '表示|時間|秒|出[してす]|残|映',
);
