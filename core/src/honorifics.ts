// A job title is an honorific too. They are listed, since 信長 is a name.
const titled =
  /(様|さま|さん|殿|君|くん|ちゃん|先生|御中|各位|[社会部次課係室店局所]長|専務|常務|主任|監督)\s*$/;

/** People type their clients as 鈴木様, who must not become 鈴木様さん. */
const addressed = (suffix: string) => (name: string) => (titled.test(name) ? name : name + suffix);

/** Formats for Japanese strings, as in `{{name, san}}`. */
export const honorifics = { san: addressed('さん'), sama: addressed(' 様') };
