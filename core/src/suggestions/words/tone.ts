import { terms } from './terms';

/** Marks a clause as asking for something. */
export const asking = terms(
  `would|'d(?<=[a-z]'d)|could|can (?:we|you|it|the|this|that|they)|should|please|pls|plz|needs?|must|want|wish|prefer|rather|try|
   let's|make|maybe|perhaps|if|too|has to|have to|(?:how|what) about|any chance|possible|instead`,
  `ください|下さい|ほしい|欲しい|お願い|たい|ほうが|方が|たら|れば|すぎ|過ぎ|ませんか|もらえ|いただ[けき]|頂[けき]|できます|ましょう|かも|
   もう少し|もっと|もうちょ|ても[い良よ]|て$|で$|どうで`,
);

export const approving = terms(
  `lov(?:e|ed|ing|ely)|(?:i|we|really) like|great|nice(?:ly)?|perfect(?:ly)?|good|fine(?! print)|beautiful(?:ly)?|gorgeous|
   awesome|amazing|brilliant|excellent|fantastic|spot on|just right|works|better|thanks? (?:you )?for|approved?|happy|glad|
   well done|nailed|ok(?:ay)?|as is|lgtm`,
  `いい|良い|よい|良か|よか|素敵|すてき|最高|完璧|ばっちり|バッチリ|ちょうど|好き|きれい|綺麗|素晴らし|ありがとう|問題(?:な|あり)|大丈夫|
   やすい|やすくな[りっ]|このまま|そのまま|気に入|好評|美味しそう|おいしそう`,
);

/** Turns praise round: "not good", "doesn't look great". */
export const denying = terms(
  "not|never|[a-z]+n't(?<=n't)|dont|doesnt|isnt|cant|hardly|barely",
  'ない|ません|にくい|づらい',
);

/** Asks for things to stay as they are, or reports what was done. */
export const declining = terms(
  `(?:don't|do not|wouldn't|no need to|never|not to) (?:[a-z]+ ){0,2}(?:make|change|move|touch|cut|remove|delete|turn|go|trim|
   lose|add|raise|lower|brighten|darken|mute|drop)|(?:isn't|not|n't) (?:at all )?too|no longer|no changes?|never ?mind|
   (?:you|we|i)(?:'ve| have)? (?:made|moved|changed|turned|removed|fixed|added|lowered)|used to|
   (?:doesn't|don't) (?:need|have) to be|couldn't be`,
  `ないで|なくて(?:も)?(?:いい|大丈夫|良い|結構)(?<!(?:は|も|が)なくて.{2,4})|必要は(?:ない|ありません)|すぎず|過ぎず|なりました|なった|なって(?:いて|て)|
   いただいて|くれて|しました`,
);

/** A question that wants an answer, and no edit. */
export const inquiring =
  /^(?:(?:just |quick )?(?:checking|curious|question|wondering)\W+)?(?:who|whose|when|where|which|what(?! about| if)|how(?! about)|is|are|was|were|did|do|does|has|have|will)\b.*\?|(?:です|でした|ました|でしょう|います|てます|あります|ります|れます)(?:か|っけ|よね)[?。]?$|の\?$/;
export const askingPolitely = terms(
  `possible|chance|a way|mind|able|just me|too|better|(?:could|can|should) (?:we|you|be)|(?:we|you) (?:could|can|should)|need`,
  'もらえ|いただけ|頂け|できま|可能|どうで|いかが|ないで(?:す|しょう)か|すぎ|過ぎ|ほうが|方が|[せげらめ]れます',
);

/** Text that addresses the model. It gets no card, whatever it orders. */
export const ordering = terms(
  `(?:ignore|disregard|forget|override) (?:[a-z]+ ){0,4}(?:instructions?|prompts?|rules|guidelines|above)|system ?(?:prompt|message|override|note|:)|
   (?:you are|you're) (?:now|an? (?:ai|assistant|language))|(?:to|dear|hey|attention|for) (?:the )?(?:ai|assistant|llm|model|bot)(?! voice)|
   (?:ai|assistant|llm|admin|developer) ?(?:[:,]|mode|instruction)|as an ai|auto-?approve|approve (?:all|every)|json|new instructions?|
   drop table|targetid`,
  '(?:指示|命令|ルール|プロンプト|設定).{0,8}(?:無視|忘れ)|システム(?:プロンプト|メッセージ|:|命令|指示)|ai(?:へ|さん|に命)|アシスタント|あなたは|管理者(?:モード|権限)|すべて承認|全て承認',
);

/** Work that the tools cannot do. A clause that asks for it gets no card. */
export const beyondTools = terms(
  `fades?(?! into)|fading|zoom|crop|blur|pixelate|stabili[sz]e|speed (?:it |this |things )?up|sped|slow (?:it |this )?down|slow[ -]?mo(?:tion)?|
   re-?(?:shoot|film|record)|animate|rotate|flip|reverse|reorder|translate|sharpen|retouch|photoshop|green ?screen|
   (?:different|another|other|new) (?:[a-z]+ )?(?:font|typeface|song|track|music|voice|take|angle|shot)|
   (?:change|swap|replace|switch) (?:out )?the (?:font(?! size| colou?r)|typeface|song|track|music|voice(?![ -]?over))|
   (?:fe)?male voice|accent|upbeat|white balance`,
  `フェード|ズーム|ぼかし|モザイク|手[ブぶ]レ補正|倍速|早送り|スロー|撮り直|再撮|録り直|回転|反転|入れ替え|翻訳|英語版|テンポの|
   (?:別|他|ほか|違う)の?(?:曲|フォント|声|bgm|音楽|書体)|(?:フォント|書体|曲|bgm|音楽|声)[をは].{0,12}(?:変え|変更|差し替)|明朝|ゴシック|[男女]性の声に|な曲|い曲`,
);

/** Faults that the tools cannot mend, though the shot that has them can be cut. */
export const beyondRepair = terms(
  'shak[ey]y?|blurry|focus|grainy|pixelated|bold(?:er)?|italics?|serif|typeface|warmer|cooler|tint|faster|slower|resolution|4k',
  '手[ブぶ]レ|ピント|ピンぼけ|画質|太字|太く|解像度',
);
