import type { KeywordTable } from './keywordTable';

/** Calling, writing to or talking to someone. The verb wins over the topic: "email boss". */
export const CONTACT_KEYWORDS: KeywordTable = {
  strongVerbs: {
    calling: `call cal telephone dial facetime skype video-call ring-back ring-up return-call
      return-phone-call make-call make-phone-call leave-message leave-voicemail phone ring`,
    messaging: `text txt message msg dm whatsapp sms ping e-mail emial reply respond rsvp
      get-back-to write-back write-to send-email send-e-mail send-text send-message send-note
      send-reminder send-reply write-email draft-email return-email`,
    writingLetters: `write-letter send-letter mail-letter post-letter write-card send-card mail-card
      post-card mail-birthday-card post-birthday-card mail-christmas-card post-christmas-card
      mail-thank-you post-thank-you mail-invitation mail-invite mail-postcard send-invite`,
    reachingOut: `contact reach-out get-in-touch get-hold-of get-ahold-of get-with touch-base
      follow-up f-u chase chase-up nudge circle-back connect-with reconnect-with catch-up-with
      check-in-with check-with confirm-with coordinate-with liaise loop-in keep-in-touch drop-line
      drop-note`,
    talking: `ask enquire inquire tell talk speak chat discuss notify inform remind consult thank
      thanks say apologise apologize congratulate invite complain give-call have-word have-chat
      let`,
  },
  verbs: {
    contacting: `answer wish forward introduce mention warn slack zoom tweet greet persuade convince
      decline check-in-on check-up-on`,
  },
  weakVerbs: {
    contacting: `send send-out resend confirm explain suggest share check-on`,
  },
  strongTerms: {
    messages: `phone-call voice-mail thank-you-note thank-you-letter thank-yous rsvp condolence
      birthday-wishes birthday-message happy-birthday`,
  },
  terms: {
    messages: `call message reply letter postcard invitation invite evite thank-you apology
      congratulations congrats follow-up facetime whatsapp skype e-mail`,
    cards: `birthday-card bday-card christmas-card xmas-card holiday-card greeting-card
      sympathy-card anniversary-card thank-you-card get-well-card day-card`,
  },
  weakTerms: {
    messages: `text response conversation chat catch-up pen-pal`,
    family: `mum mom mother dad father parents grandma grandmother gran granny nana grandpa grandad
      grandfather sister brother aunt auntie uncle cousin niece nephew friend neighbour neighbor`,
  },
};
