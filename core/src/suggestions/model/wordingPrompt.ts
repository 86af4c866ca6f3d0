export const wordingInstructions =
  'A reviewer commented on a line of text in a video. Write the line as the reviewer wants it. Change only what the comment asks for, and keep the rest exactly. If there is no line yet, write only the words that the reviewer wants added.';

export const wordingQuestion = (line: string | undefined, comment: string): string =>
  `Line: ${line ?? '(none)'}\nComment: ${comment}`;

export const wordingExamples = [
  [
    wordingQuestion('Free repairs all year', 'we call it servicing these days, never repairs'),
    'Free servicing all year',
  ],
  [wordingQuestion(undefined, 'viewers must be told Parking is free, pop that on here'), 'Parking is free'],
  [wordingQuestion('Tickets £12', 'gone up to 15 sadly'), 'Tickets £15'],
  [wordingQuestion('毎週火曜日 定休', 'お休み、水曜に変わったんです'), '毎週水曜日 定休'],
  [wordingQuestion('Handmade jewelery', 'spelling!! also can it be bigger'), 'Handmade jewelry'],
  [wordingQuestion(undefined, 'ここに送料無料ってのも欲しいです'), '送料無料'],
  [wordingQuestion('Ride with us', 'too vague. Book a test ride would be better'), 'Book a test ride'],
];
