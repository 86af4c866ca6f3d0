import { terms } from './terms';

/** The ways in which people speak of one end of a scale. */
export interface Pole {
  /** Asks for this end: "bigger". */
  wish: RegExp;
  /** Describes this end, which is a complaint unless the words around it ask for it: "big". */
  state?: RegExp;
  /** What is wrong when this end is needed: "can't read". Any plainer request overrules it. */
  symptom?: RegExp;
}

/** Japanese adjectives ask with 〜く and 〜め, and describe with 〜い, 〜くて and 〜すぎ. */
const asked = (stems: string) =>
  `(?:${stems})(?:く(?!て|な[いりっかく]|あり|感じ|見え|、?読[みめ])|[め目](?![…。!?]|です|かな|かも|な[の気]|だ(?!と(?:嬉|うれ|助|いい|良|あり))|$)|い(?:ほう|方)が|くても|くて(?:大丈夫|ok))`;
const described = (stems: string) =>
  `(?:${stems})(?:い(?!ほう|方)|くて(?!も|大丈夫|ok)|すぎ|過ぎ|く(?:感じ|見え|なくて|ない|ありません|なって)|かった|っ|め(?=[…。!?]|です|かな|かも|な[の気]|だ(?!と(?:嬉|うれ|助|いい|良|あり))|$)|(?<=[さかるゃ])$)`;

function pole(
  words: { wish: string; state?: string; symptom?: string },
  japanese: Partial<Record<'stems' | 'wish' | 'state' | 'symptom', string>>,
): Pole {
  const { stems, wish, state, symptom } = japanese;
  const either = (...lists: (string | undefined)[]) => lists.filter(Boolean).join('|');
  return {
    wish: terms(words.wish, either(stems && asked(stems), wish)),
    ...(words.state && { state: terms(words.state, either(stems && described(stems), state)) }),
    ...(words.symptom && { symptom: terms(words.symptom, symptom) }),
  };
}

const cannot =
  "(?:can't|cannot|couldn't|can (?:barely|hardly)|barely|hardly|(?:hard|difficult|impossible|tough|struggl[a-z]+|unable|strain[a-z]*) to|no ?(?:one|body)(?:'s| is)? (?:ever )?(?:can|will|could|going to|gonna))(?: really| even| quite| be able to)?";
const gap = '(?:[^ ]+ ){0,4}';
const keeping = String.raw`(?:keep|leave|hold|stay|remain)s? (?!.*\b(?:back|off)\b).*`;

/** Each scale's upper and lower end. */
export const scales = {
  size: [
    pole(
      {
        wish: `bigger|larger|enlarged?|grow|(?:scale|sizes?|blow) ${gap}up|up a size|twice (?:the size|as)|double`,
        state: 'big|large|huge|massive|giant|gigantic|enormous|oversized',
        symptom: `${cannot} (?:read|see|make out)|unreadable|illegible|squint(?:ing)?|legible|readable|easier to read|
          easy to miss|(?:almost|nearly) missed|stand out|prominent|magnif[a-z]+|emphasi[sz]e?`,
      },
      {
        stems: '大き|おおき|でか|デカ',
        wish: '拡大|サイズアップ|\\d倍',
        symptom: '[読見](?:め|え|み)?(?:ない|ません|にく|づら|辛)|目立た|読みやすく|見やすく|強調',
      },
    ),
    pole(
      {
        wish: `smaller|tinier|shrink|downsize|(?:scale|sizes?) ${gap}(?:down|back)|down a size|half (?:the|its) size`,
        state: 'small(?! print)|tiny(?! bit)|teeny|mini?[su]+cule|microscopic|puny',
        symptom: `tak(?:es|ing) (?:up|over)|dominat[a-z]+|overwhelm[a-z]*|in your face|shout(?:s|ing|y)|screaming|fills the|overpower[a-z]*|subtler?`,
      },
      {
        stems: '小さ|ちいさ|ちっちゃ|ちっさ',
        wish: '縮小|サイズダウン',
        symptom: '圧迫感|主張|目立ち(?:すぎ|過ぎ)',
      },
    ),
  ],
  light: [
    pole(
      {
        wish: 'brighter|brighten(?:ed|ing)?|lighter|lighten(?:ed|ing)?|(?:more|some|extra) light|lift the shadows',
        state: 'bright|light(?= *$)|over-?exposed|over exposed|blinding|glaring|blown[ -]out',
        symptom: `${cannot} (?:see|make out)|in (?:the )?shadows?|cave|night(?:time)?`,
      },
      {
        stems: '明る|あかる|眩し|まぶし',
        state: '白[飛と]び|露出オーバー',
        symptom: '見え(?:ない|ません|にく|づら)|逆光',
      },
    ),
    pole(
      {
        wish: `darker|darken(?:ed)?|dimmer|dim (?:it|the|this|down)|less light|moodier`,
        state:
          'dark|dim(?! it| the| this| down)|under-?exposed|under exposed|gloomy|murky|dingy|underlit|(?:poorly|badly) lit',
        symptom: '(?:hurts?|burn[a-z]*) (?:my|the) eyes|glare|sunglasses',
      },
      { stems: '暗', state: '露出不足|真っ暗', symptom: '目が痛' },
    ),
  ],
  contrast: [
    pole(
      {
        wish: 'punchier|deeper blacks',
        state: 'contrasty',
        symptom: 'flat|hazy|milky|foggy|punch|definition|depth',
      },
      { wish: 'メリハリ|くっきり', symptom: 'のっぺり|ぼんやり|眠い|白っぽ|平坦' },
    ),
    pole(
      { wish: 'softer|soften', symptom: 'harsh|crushed|stark' },
      { wish: '(?:柔|やわ)らか[くい]', symptom: '黒(?:つぶ|潰)れ' },
    ),
  ],
  saturation: [
    pole(
      {
        wish: 'richer|saturate',
        state: '(?:over-?)?saturated|vivid|vibrant|colou?rful|garish|neon|lurid|gaudy',
        symptom: 'pop|washed[ -]out|dull|drab|lifeless|faded|bland|pale|gr[ae]y(?:ish)?|anaemic|anemic|liven',
      },
      {
        stems: '濃|どぎつ',
        wish: '(?:鮮|あざ)やか[にさなめ]|ビビッドに|カラフルに',
        state: '(?:鮮|あざ)やか(?:すぎ|過ぎ)|派手|ギラギラ',
        symptom: 'くす[んみ]|色(?:あ|褪)せ|地味',
      },
    ),
    pole(
      {
        wish: 'desaturate|black (?:and|&) white|b ?[&/] ?w|monochrome|gr[ae]yscale|mute the colou?rs',
        state: 'muted|desaturated|under-?saturated|colou?rless',
        symptom:
          'radioactive|cartoon[a-z]*|unnatural|fake|over-?(?:done|cooked|processed)|more natural|intense|over the top',
      },
      {
        stems: '薄|淡',
        wish: '白黒|モノクロ|モノトーン',
        symptom: '不自然|落ち着いた色|色.{0,4}(?:きつ|キツ)',
      },
    ),
  ],
  loudness: [
    pole(
      {
        wish: 'louder|amplify|unmute|crank|pump',
        state: 'loud|deafening|blaring|blasting|booming|noisy|overbearing|intense|harsh',
        symptom: `${cannot} (?:hear|understand|catch|notice|make out|tell)|inaudible|barely (?:audible|there)|buried|drowned|(?:gets?|is) lost|
          whisper[a-z]*|mumbl[a-z]+|didn't (?:even )?(?:notice|reali[sz]e|hear)`,
      },
      {
        stems: 'うるさ|やかまし|騒がし',
        wish: '聞こえるよう',
        state: '爆音',
        symptom:
          '聞(?:こえ|き取れ|き取り|きとれ|きとり)(?:ない|ません|にく|づら|ず)|埋もれ|かき消され|負け|物足りな',
      },
    ),
    pole(
      {
        wish: 'quieter|softer|soften|quieten|duck|gentler|subtler',
        state: 'quiet|soft|faint|weak',
        symptom: `drown(?:s|ing)|overpower(?:s|ing)|overwhelm(?:s|ing)|compet(?:es|ing)|fight(?:s|ing)|distract(?:s|ing)|dominat[a-z]+|
          ears?|eardrums|bur(?:ies|ying)|made me jump|a (?:bit|little) much|too much|in the background`,
      },
      { wish: '静かに|絞って', state: '静かすぎ', symptom: '邪魔|耳障り|耳が痛|かき消して|勝って|気が散' },
    ),
  ],
  duration: [
    pole(
      {
        wish: `(?<!no )longer|extend|lengthen|more time|(?:another|extra|more) ${gap}sec(?:ond)?s?|${keeping}(?:until|till|through|to the end|for the (?:rest|whole))`,
        state: 'long',
        symptom: `flash(?:es|ed)|blink|enough time|(?:no|didn't have|don't have) time|before (?:i|you|we|anyone|people) |finish reading|split second|
          (?:disappear|vanish)[a-z]*|gone`,
      },
      {
        stems: '長',
        wish: '[延伸の]ば[しせす]|延長|まで.{0,6}(?:残|表示|出し)',
        symptom: '一瞬|すぐに?消え|読[みめ](?:切|き)れ|(?:読む|終わる)前に|間に合',
      },
    ),
    pole(
      {
        wish: 'shorter|shorten|less time',
        state: 'short|brief(?:ly)?|fast|quick(?:ly)?',
        symptom:
          'lingers?|lingering|overstays?|(?:hangs?|sticks?) around|forever|for ages|still (?:on|up|there|showing)',
      },
      { stems: '短', wish: '縮め|短縮', symptom: 'いつまでも|残りすぎ|出っぱなし|まだ(?:残|出て)' },
    ),
  ],
  timing: [
    pole(
      {
        wish: `later|delay|postpone|(?:push|hold) ${gap}(?:back|off)|wait`,
        state: 'late|delayed|behind(?= *$)|lags?',
        symptom: '(?:jump|barge|rushe)s? (?:in|the gun)|premature',
      },
      {
        stems: '遅',
        wish: '遅らせ|(?:後|あと|後ろ)(?:に|へ|から|で)(?:ずら|して|出|表示|移|入|始)|待って',
        state: '遅れて',
        symptom: 'フライング',
      },
    ),
    pole(
      {
        wish: `earlier|sooner|(?:bring|move|pull) ${gap}forward|(?:right|straight) away|immediately`,
        state: 'early|soon',
        symptom: 'takes? (?:too long|ages|forever) to',
      },
      { stems: '早|速|はや', wish: '前倒し|前に(?:ずら|出|持)', symptom: 'なかなか出' },
    ),
  ],
  /** More or less of whatever the clause names: a quality, a sound, or a text's size or height. */
  level: [
    pole(
      {
        wish: 'up|rais(?:e|ed|ing)|higher|increased?|boost(?:ed|ing)?|bump(?:ed)?|lift(?:ed|ing)?|more|stronger|add|extra|needs? (?:some|a (?:bit|little|touch))|lacks?|lacking',
        state: 'high|strong|heavy|much',
      },
      {
        stems: '強|高|きつ|キツ',
        wish: '(?<!読み|値|仕|盛り)上げ|あげて|もう.{0,4}(?:欲しい|ほしい)|アップ|増やし|足りな|足して|不足',
      },
    ),
    pole(
      {
        wish: `down|lower(?:ed|ing)?(?![ -]third)|reduced?|decreased?|less|drop(?= .*(?:bit|little|touch|notch|slightly|lower|down|volume|size|level|brightness|contrast|saturation|exposure|under|\\d))|(?:dial|pull|ease|cut|scale|knock) ${gap}(?:back|off)|halve|(?<! a )half(?! a)`,
        state: 'low|weak',
      },
      { stems: '弱|低', wish: '下げ|さげて|ダウン|落と[しせす]|抑え|おさえ|控えめ|減ら|半分' },
    ),
  ],
} satisfies Record<string, [more: Pole, less: Pole]>;
export type Scale = keyof typeof scales;

/** The nouns that give `level` its meaning. The first that a clause holds counts. */
export const qualities: [Scale, RegExp][] = [
  ['contrast', terms('contrast', 'コントラスト|明暗')],
  ['light', terms('brightness|exposure|lighting|highlights|shadows', '明るさ|明度|露出|照明')],
  ['saturation', terms('saturation|vibranc[ey]|colou?rs?', '彩度|色')],
  ['loudness', terms('volume|levels?|gain', '音量|ボリューム')],
  ['size', terms('sizes?|font', 'サイズ|大きさ')],
  ['duration', terms('duration|screen time', '表示時間')],
];
