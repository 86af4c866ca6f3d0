import { terms } from './terms';

/** What people call a text by the job that it does. The target step knows how each looks. */
export const textRoles = {
  title: terms('titles?|head(?:line|ing|er)|hook|tagline|slogan', 'タイトル|見出し|キャッチ|コピー'),
  opener: terms(
    '(?:opening|first|intro) (?:title|text|caption|line)',
    '(?:最初|冒頭)の(?:タイトル|文字|テロップ)',
  ),
  name: terms('name', '名前|[一-鿿゠-ヿ]名(?![一-鿿])'),
  price: terms(
    'prices?|pricing|costs?|how much|amount|dollars?|euros?|pounds?|offer|deal|discount',
    '価格|値段|値札|金額|料金|プライス',
  ),
  date: terms('dates?|deadline|expiry', '日付|日程|日時|期限|締め?切|開催日'),
  hours: terms('hours|(?:opening|closing) times?', '営業時間|時間帯|開店|閉店'),
  action: terms('cta|call[ -]to[ -]action', '誘導'),
  contact: terms(
    'urls?|website|web address|(?:tele)?phone (?:number|no|#)|(?:our|the) number|handle|hashtag',
    '電話|ハッシュタグ',
  ),
  place: terms('(?<!web |email )address|street|location', '住所|所在地|アクセス'),
  terms: terms(
    '(?:small|fine) print|disclaimer|terms|t&cs?|legal|footnote|conditions',
    '注意書き|注釈|注記|但し書き',
  ),
  label: terms('lower[ -]third|name ?(?:tag|plate)|job title', '肩書き?|所属|部署'),
};

export const textNouns = terms(
  `texts?|captions?|subtitles?|words?|wording|lettering|letters|font|type|writing|copy|label|overlay|super|address|(?:that|this|the) (?!vo|spoken|narrat)(?:[a-z]+ )?line|line(?= (?:is|should|needs))`,
  '文字|テロップ|テキスト|字幕|文言|フォント|表記|一文|文章|キャプション|の行|(?<![誤数赤])字',
);

export const subjectNouns = {
  music: terms(
    'music|song|(?:sound|backing )?track|bgm|tune|beat|melody|jingle|instrumental|score|piano|guitar|drums',
    '音楽|曲|ミュージック',
  ),
  voiceover: terms(
    `voice[ -]?overs?|vo|v/o|narrat(?:ion|or)|tts|text[ -]to[ -]speech|announcer|(?:ai|robot|robotic|computer) voice|
     spoken (?:line|bit|part|intro|outro)|speech|read (?:out|aloud)`,
    'ナレーション|ナレーター|ナレ|読み上げ|アナウンス|合成音声',
  ),
  /** The voiceover where there is one at that moment, and otherwise someone in the footage. */
  voice: terms('voices?', '(?<![音し歓])声|セリフ|台詞'),
  sound: terms(
    `audio|sound(?!s)|noises?|dialog(?:ue)?|talking|speaking|interview|mic(?:rophone)?|chatter|ambien(?:ce|t)|wind|traffic|hum|hiss|
     (?:he|she|they)(?:'s| is|'re| are)? (?:saying|says?)`,
    '音声|話し?声|歓声|会話|話して|インタビュー|ノイズ|音(?![楽量])',
  ),
  shot: terms(
    `shots?|clips?|scenes?|footage|picture|image|section|segment|sequence|close[ -]?up|b[ -]?roll|pause|silence|dead air`,
    'シーン|映像|場面|(?:この|その|の|目)カット|クリップ|ショット|画像|くだり|区間|無音|沈黙',
  ),
};

/** Nouns that name the footage only when nothing else is named. */
export const looseShotNouns = terms(
  `(?<=(?:this|that|the|last|first|whole|next) )bit|part|video|everything|whole thing|intro|outro|opening|ending|beginning|start|end|rest|moment|gap`,
  '部分|動画|全体|ところ|冒頭|最初|最後|ラスト|以降|画面',
);

/** Things in a video that no tool here can change. */
export const foreignNouns = terms(
  `logos?|watermark|qr(?: code)?|thumbnail|stickers?|emojis?|icons?|graphics?|photos?|transitions?|animations?|effects?|
   sfx|camera|sign|person|people|guy|man|woman|girl|lady|actor|actress|model|face|background|file|link|border|outline|
   shadow|box|banner|button`,
  'ロゴ|透かし|サムネ|スタンプ|絵文字|アイコン|イラスト|写真|トランジション|アニメーション|エフェクト|効果音|看板|人物|通行人|の人|顔|背景|縁取|フチ|帯',
);

/** Nouns that name a quality or a place, and so no thing of their own. */
export const qualityNouns = terms(
  `size|colou?rs?|colou?ring|position|placement|timing|duration|volume|levels?|brightness|exposure|lighting|light|contrast|
   saturation|grade|top|bottom|left|right|middle|cent(?:er|re)|corner|edge|side|screen|frame|same|way|whole|entire|one|
   first|second|last|next|other|line|thing|time|look|mix|number|info|details|spot|very|overall|upper|lower|circled|arrow`,
  'サイズ|色|位置|タイミング|時間|表示|音量|ボリューム|明るさ|露出|コントラスト|彩度|[上下左右]|中央|中|場所|配置|秒|[一二]|少し|矢印|丸|方|[大小長]きさ|出|消|スマホ',
);
