import type { KeywordTable } from './keywordTable';

/** Self-care, exercise, leisure and hobbies, and the upkeep of photos, calendars and inboxes. */
export const OTHER_KEYWORDS: KeywordTable = {
  strongVerbs: {
    selfCare: `meditate pray relax unwind nap sleep breathe floss shave moisturise moisturize
      exfoliate brush-teeth wash-hair wash-face dye-hair paint-nails cut-nails trim-nails
      take-shower take-bath have-shower have-bath take-break take-nap go-to-bed go-to-sleep get-up
      wake-up get-dressed get-sleep get-rest take-tablets get-ready-for-bed`,
    exercise: `exercise jog swim hike stretch go-for-walk go-for-run go-running take-walk
      go-to-gym`,
    leisure: `watch rewatch listen play knit crochet embroider doodle sing dance celebrate enjoy`,
  },
  verbs: {
    selfCare: `eat drink rest journal weigh lose reflect`,
    exercise: `walk ride cycle climb lift ski skate surf work-out`,
    leisure: `practise practice sew quilt volunteer hang-out spend-time`,
    digital: `download unsubscribe rip check-email clear-email clean-email clean-up-email
      clean-out-email delete-email sort-email organise-email organize-email archive-email
      go-through-email`,
    gifts: `wrap gift-wrap`,
  },
  weakVerbs: {
    general: `read reread learn run train draw sketch record plan think decide choose try look-up
      look-into search google browse explore research see shower make-plan make-list make-time
      get-ready figure-out find-out`,
  },
  strongTerms: {
    selfCare: `meditation mindfulness self-care skincare gratitude affirmation journaling prayer
      devotional bible bible-study scripture`,
    exercise: `gym workout yoga pilates cardio zumba crossfit push-up sit-up pullup squats parkrun
      5k 10k marathon`,
    leisure: `book-club date-night game-night movie-night netflix podcast playlist scrapbook
      crossword sudoku jigsaw duolingo bucket-list`,
    digital: `inbox photos calendar bookmarks`,
  },
  terms: {
    selfCare: `medicine medication meds pill vitamin supplement antibiotic insulin blood-pressure
      diet calories weight teeth nails beard eyebrows face-mask sleep nap bedtime diary journal
      therapy wellbeing wellness hydration posture breathing fasting mood tattoo`,
    exercise: `exercise fitness walk run running jogging swim swimming cycling bike-ride hike hiking
      stretches stretching weights abs plank treadmill tennis golf football soccer basketball
      baseball softball volleyball netball cricket rugby hockey badminton bowling boxing karate
      climbing skiing skating surfing kayaking fishing ballet dance lunges burpees deadlift
      kettlebell dumbbell hiit barre spin-class yoga-class dance-class aerobics tai-chi judo
      taekwondo jiu-jitsu rowing sailing archery pickleball triathlon peloton strava miles laps`,
    music: `music song album guitar piano violin ukulele drums cello flute choir chords spotify
      itunes saxophone trumpet clarinet banjo harmonica karaoke lyrics mp3 vinyl`,
    reading: `book books novel poem poetry story comic magazine audiobook ebook reading goodreads
      cookbook memoir biography fiction fanfic manga`,
    leisure: `movie film tv episode anime documentary youtube game xbox playstation minecraft chess
      puzzle lego hobby craft knitting sewing pottery drawing watercolour watercolor origami
      photography concert theatre theater cinema museum zoo beach picnic camping festival party
      church mosque synagogue temple fun board-game video-game nintendo pokemon warcraft dnd cosplay
      calligraphy colouring coloring cross-stitch crochet embroidery quilting woodworking sketchbook
      collage genealogy family-tree birdwatching stargazing opera gig parade fireworks playdate
      sleepover`,
    languages: `spanish french german italian japanese chinese mandarin korean portuguese`,
    digital: `photo picture pic selfie password facebook instagram twitter pinterest tiktok reddit
      icloud dropbox evernote downloads wish-list reminders apps ringtone screenshot voice-note
      voice-memo flickr tumblr snapchat rss onenote todo to-do-list`,
  },
  weakTerms: {
    general: `birthday bday anniversary wedding holiday vacation trip weekend christmas xmas
      halloween thanksgiving easter goals habit resolution routine life ideas list video art hair
      bath bike park recipe news`,
    socializing: `breakfast-with brunch lunch-with dinner-with coffee-with drinks-with night-out
      pub`,
    rest: `early-night lie-in lie-down day-off`,
  },
};
