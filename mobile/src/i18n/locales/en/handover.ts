export const handover = {
  title: 'Hand over',
  stepCount: '{{stepNumber}} of {{stepCount}}',
  photo: {
    title: 'Photograph the goods',
    hint: 'Keep guests out of the picture.',
    reviewTitle: 'Check the photo',
    reviewHint: 'Goods in full view, and no guests.',
    image: 'Photo of the goods',
    take: 'Take photo',
    retake: 'Retake',
    use: 'Use photo',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    saveFailed: {
      title: 'The photo wasn’t saved',
      message: 'Take it again. If that fails, free up some storage.',
    },
    missing: {
      title: 'The photo is no longer on this phone',
      message: 'Take it again. The name and signature are safe.',
    },
  },
  camera: {
    denied: {
      title: 'Allow the camera',
      message:
        'A photo of the goods is part of your proof of delivery. The app uses the camera for nothing else.',
      action: 'Allow camera',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Close any other app that is using it, then try again.',
    },
  },
  name: {
    title: 'Who’s receiving it?',
    hint: 'Check the goods together before they sign.',
    label: 'Recipient’s name',
    suggestion: 'From the order. Change it if someone else signs.',
    continue: 'Continue',
    errors: {
      empty: 'Enter the name of the person who signs.',
      tooLong: 'This name has {{length}} characters. Shorten it to {{maxLength}}.',
      invalid: 'This name has a character that can’t be saved. Type it again.',
    },
  },
  lines: {
    asOrdered_one: '{{formattedCount}} item as ordered',
    asOrdered_other: '{{formattedCount}} items as ordered',
    noneAsOrdered: 'Not as ordered',
    change: 'Change',
    changeLabel: 'Change delivered items',
    title: 'Anything not as ordered?',
    hint: 'Tap an item that’s missing, damaged or refused.',
    signedHint: 'A change clears the signature, so the recipient signs again.',
    search: 'Search items',
    noMatch: 'No item matches. Check the spelling.',
    quantity: '{{delivered}} of {{ordered}}',
    done: 'Done',
  },
  line: {
    ordered: 'Ordered: {{quantity}}',
    quantity: 'Quantity delivered',
    decrease: 'One less',
    increase: 'One more',
    reason: 'Reason',
    reasons: {
      missing: 'Missing',
      damaged: 'Damaged',
      refused: 'Refused',
    },
    save: 'Save',
    reset: 'Delivered as ordered',
    errors: {
      quantity: 'Enter a whole number from 0 to {{maxQuantity}}.',
      reason: 'Choose a reason.',
    },
  },
  signature: {
    title: 'Sign for {{yachtName}}',
    order: '{{storeName}} · Order {{orderRef}}',
    pad: 'Signature pad',
    padHint: 'Hand the phone to the recipient to sign with a finger.',
    image: 'Signature',
    placeholder: 'Sign here',
    clear: 'Clear',
    confirm: 'Confirm',
    errors: {
      blank: 'Ask the recipient to sign before you confirm.',
      tooShort: 'That’s too short for a signature. Ask them to sign in full.',
      full: 'The pad is full. Confirm, or clear it and sign again.',
    },
  },
  saveFailed: {
    title: 'The proof wasn’t saved',
    message:
      'The photo and signature are still here. Free up some storage on this phone, then try again.',
  },
  discard: {
    title: 'Leave without confirming?',
    message: 'Nothing has been sent yet. Keep what you’ve recorded to finish later, or discard it.',
    keep: 'Keep for later',
    discard: 'Discard',
    failed: 'This phone couldn’t delete the draft. Try again.',
  },
  cancelled: {
    title: 'Were the goods already handed over?',
    message:
      '{{storeName}} has cancelled this delivery, and location sharing has stopped. If the crew has the goods, your proof still counts.',
    keep: 'Yes, finish the proof',
    discard: 'No, discard it',
  },
};
