import { readPitchText } from '../../../src/rules/pitchText';

const FORMAT = { locale: 'en-US', currency: 'USD' };

describe('applicantName', () => {
  test.each([
    ['FYI\n--- Forwarded message ---\nFrom: "Okafor, Chidi" <c@mail.example>', 'Chidi Okafor'],
    ['[09:41, 06/01/2027] Tomasz Nowak: hello', 'Tomasz Nowak'],
    ['1/6/27, 4:05 PM - You: hi\n1/6/27, 4:06 PM - Rosa Delgado: hello', 'Rosa Delgado'],
    ['Ravi Menon\n10:14 AM\nhello', 'Ravi Menon'],
    ['Name: Lucia Ferraro', 'Lucia Ferraro'],
    ["Hi, I'm Carlos from Brightside Media.", 'Carlos'],
    ['Hey, Marcus here!', 'Marcus'],
    ["Hi, I'm Søren.\n\nKind regards\nSøren van der Berg\nDesigner", 'Søren van der Berg'],
    ['I can help. - Matteo', 'Matteo'],
    ['That works.\n\nNadia', 'Nadia'],
  ])('in %j is %s', (text, expected) => {
    expect(readPitchText(text, FORMAT).applicantName).toBe(expected);
  });

  test.each([
    ['the addressee', "Thanks, Sarah! I'd love to help."],
    ['the addressee below a closing', 'Thank you.\nRobin, I can start today.'],
    ['an occupation', 'Hi, I am Graphic Artist with 8 years of experience.'],
    ['a capitalized adjective', "I'm Interested, please check my portfolio"],
    ['the last item of a list', 'I will deliver:\n- Logo Concepts\n- Source Files'],
    ['a marketplace', 'From: Upwork <donotreply@upwork.example>'],
    ['a conversation', '[10:02, 07/01/2027] Sam: hi\n[10:05, 07/01/2027] Leo Park: hello'],
  ])('is blank for %s', (_description, text) => {
    expect(readPitchText(text, FORMAT).applicantName).toBeUndefined();
  });
});

describe('contactNote', () => {
  test.each([
    ['Reach me at kim.lee+gigs@inbox.example.', 'kim.lee+gigs@inbox.example'],
    ['Call me on (415) 555-0132.', '(415) 555-0132'],
    ['Could you email me at kim@inbox.example?', 'kim@inbox.example'],
    ['WhatsApp 98765 43210', '98765 43210'],
    ['Telegram: @devraj_k', 'Telegram: @devraj_k'],
    ['M: +353 85 555 0101\nE: aoife@liffey.example', 'aoife@liffey.example, +353 85 555 0101'],
  ])('in %j is %s', (text, expected) => {
    expect(readPitchText(text, FORMAT).contactNote).toBe(expected);
  });

  test.each([
    ['the recipient', 'To: sam@cafe.example\nHello'],
    ['a question about the recipient', 'Should I send the files to sam@cafe.example?'],
    ['an automated sender', 'From: Upwork <donotreply@upwork.example>'],
    ['a third party', 'My colleague Dan (dan@other.example) might be a better fit.'],
    ['a date', 'Call me on 2027-03-15'],
    ['an order number', 'Order 0123456789 is ready'],
    ['a large amount', 'The price is 12 500 000 IDR'],
  ])('is blank for %s', (_description, text) => {
    expect(readPitchText(text, FORMAT).contactNote).toBeUndefined();
  });
});
