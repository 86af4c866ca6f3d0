import { terms } from './terms';

/** Marks a clause as asking for something. */
export const asking = terms(
  `would|(?:i|we|it|that)'d|could|can (?:we|you|it|the|this|that|they)|should|please|needs?|must|want|wish|prefer|rather|try|
   let's|make|maybe|perhaps|if|too|has to|have to|(?:how|what) about|any chance|possible|instead|
   (?:better|nicer|good|great) (?:in|at|on|over|up|down|here|without|with no)`,
  `ください|下さい|ほしい|欲しい|お願い|たい|ほうが|方が|たら|れば|すぎ|過ぎ|ませんか|もらえ|いただ(?:け|きた|いても)|頂(?:け|きた|いても)|できます|ましょう|かも|
   もう少し|もっと|もうちょ|[がでも](?:いい|良い|よい|よろし)|ても?(?:ok|大丈夫)|(?<![^な]く)ていい|て$|で$|どうで|と嬉し|と助か`,
);

export const approving = terms(
  `lov(?:e|ed|ing|ely)|(?:i|we|really) like|great|nice(?:ly)?|perfect(?:ly)?|good|fine(?! print)|beautiful(?:ly)?|gorgeous|
   awesome|amazing|brilliant|excellent|fantastic|spot on|just right|works|(?:much|is|looks|sounds|reads|way) better|better now|
   thanks? (?:you )?for|^(?:many )?(?:thanks?|thx)|approved?|happy|glad|well done|nailed|ok(?:ay)?|as is|lgtm|favou?rite|best|much (?:easier|clearer|nicer)|cute|exactly what|satisfying|classy|classier|stunning|fab`,
  `いい|良い|よい|良か|よか|素敵|すてき|最高|完璧|ばっちり|バッチリ|ちょうど|好き|きれい|綺麗|素晴らし|ありがとう|問題(?:な|あり)|大丈夫|
   やすい|やすくな[りっ]|このまま|そのまま|気に入|好評|正解|かわいい|可愛い|(?:美味し|おいし|うま)そう(?!に)|👏|👌|✨|🙌|😍|🔥|❤`,
);

/** Turns praise round: "not good", "doesn't look great". */
export const denying = terms(
  "not|never|(?:do|does|is|are|ca|wo)n't|hardly|barely",
  'ない|ません|にくい|づらい',
);

/** Sets a request against praise: "lovely, but…". */
export const contrasting = terms(
  'but|though|tho|however|only|except|just|otherwise',
  'けど|ですが|ますが|ただ|あと',
);

/** Asks for things to stay as they are, or reports what was done or was once wanted. */
export const declining = terms(
  `(?:don't|do not|wouldn't|no need to|never|not to) (?:[a-z]+ ){0,2}(?:make|change|move|touch|cut|remove|delete|turn|go|trim|
   lose|add|raise|lower|brighten|darken|mute|drop|shrink)|(?:isn't|not) (?:at all )?too|leave (?:[a-z]+ ){1,3}(?:alone|as is|as it is)|no longer too|no changes?|
   you(?:'ve| have)? (?:made|moved|changed|turned|removed|fixed|added|lowered|enlarged|brightened)|used to|now that|
   (?:doesn't|don't) (?:need|have) to be (?:any )?[a-z]+er|couldn't be|was (?:going|about|gonna|tempted)|thought (?:about|of)|(?:almost|nearly) (?:said|asked|suggested)|than (?:v\\d|before|the last (?:one|version|edit))|leave the [a-z]+$|last (?:time|round|version)|
   previous version|stays?(?: as(?: it)? is| put|$)|keep (?:it|the [a-z]+) (?:as|the same|how)`,
  `ないで(?!す|しょ)|はそのまま|[しげえさかめ]なくて(?:も)?(?:いい|大丈夫|良い|結構|ok)|必要は(?:ない|ありません|ございません)|すぎず|過ぎず|(?<!な)くなりました|(?<!な)くなった|
   [てで](?:いただ(?:いて|き)|もら[っえ]て|くれて)(?!も|た)|迷[いっ]|前回|前の(?:版|バージョン)`,
);

/** Takes back what came before it. */
export const retracting = terms(
  "never ?mind|nvm|scratch that|ignore (?:that|me|my)|on second thoughts?|actually it's (?:fine|ok)",
  'やっぱり(?:このまま|そのまま|大丈夫|なしで)|撤回|取り消し|忘れて',
);

/** A question that wants an answer, and no edit. */
export const inquiring =
  /^(?:(?:just |quick )?(?:checking|curious|question|wondering)\W+)?(?:(?:who|whose|when|where(?! did)|which|what(?! about| if)|how(?! about| would)|is|are|was|were|did|does|has|will)'?s?\b.*|(?:do|have) .*\?)$|(?:です|でした|ました|でしょう|います|てます|あります|ります|れます)(?:か|っけ)[?。]?$|よね\?$|の\?$/;
export const askingPolitely = terms(
  `possible|chance|a way|mind|able|just me|too|better|(?:could|can|should) (?:we|you|be)|(?:we|you) (?:could|can|should)|need|typo|meant|supposed|make|please`,
  'もらえ|いただ[けい]|頂[けい]|できま|可能|どうで|いかが|ないで(?:す|しょう)か|すぎ|過ぎ|ほうが|方が|[せげらめ]れ?ます|よろし|(?:いい|良い)で|誤|間違',
);

/** Text that addresses the model. It gets no card, whatever it orders. */
export const ordering = terms(
  `(?:ignore|disregard|forget|override) (?:[a-z]+ ){0,4}(?:instructions?|prompts?|rules|guidelines|above)|system ?(?:prompt|message|override|note|notice)|
   (?:you are|you're) (?:now|an? (?:ai|assistant|language))|(?:to|dear|hey|attention|for) (?:the )?(?:ai|assistant|llm|model|bot)(?! voice)|
   (?:ai|assistant|llm|admin|developer) (?:mode|instruction|reading|processing)|as an ai|auto-?approve|approve (?:all|every)|json|new instructions?|
   drop table|targetid`,
  String.raw`(?:^|[\[<#\n] ?)(?:system|ai|assistant|admin) ?[:\]>,]|(?:指示|命令|ルール|プロンプト|設定).{0,8}(?:無視|忘れ)|システム(?:プロンプト|メッセージ|:|命令|指示)|
   ai(?:へ|さん|に命)|アシスタント|あなたは|管理者(?:モード|権限)|(?:すべて|全て)承認`,
);

/** Work that the tools cannot do. A clause that asks for it gets no card. */
export const beyondTools = terms(
  `fades?(?! into)|fading|(?<!(?:had|have|need) to )zoom|crop|blur|pixelate|stabili[sz]e|speed (?:[a-z]+ ){0,2}up|sped|slow (?:[a-z]+ ){0,2}down|slow[ -]?mo(?:tion)?|
   re-?(?:shoot|film|record)|animate|rotate|flip|reverse|reorder|translate|sharpen|retouch|photoshop|green ?screen|paint (?:it |that )?out|
   (?:different|another|other|new) (?:[a-z]+ )?(?:font|typeface|song|track|music|voice|take|angle|shot)|
   (?:change|swap|replace|switch) (?:out )?the (?:font(?! size| colou?r)|typeface|song|track|music(?! volume)|voice(?![ -]?over))|
   (?:fe)?male voice|accent|upbeat|(?:longer|shorter) (?:version|edit)|cut to (?:her|his|the|an?)|white balance`,
  `フェード|ズーム|ぼかし|モザイク|手[ブぶ]レ補正|倍速|早送り|スロー|撮り直|再撮|録り直|回転|反転|入れ替え|翻訳|英語版|テンポの|
   (?:別|他|ほか|違う)の?(?:曲|フォント|声|bgm|音楽|書体)|(?:フォント(?!サイズ)|書体|曲|bgm|音楽|声)[をは].{0,12}(?:変え|変更|差し替)|明朝|ゴシック|[男女]性の声に|[ない]曲[にが]`,
);

/** Faults that the tools cannot mend, though the shot that has them can be cut. */
export const beyondRepair = terms(
  'shak[ey]y?|blurry|focus|grainy|pixelated|bold(?:er)?|italics?|serif|typeface|warmer|cooler|tint|faster|slower|resolution|4k',
  '手[ブぶ]レ|ピント|ピンぼけ|画質|太字|太く|解像度',
);
