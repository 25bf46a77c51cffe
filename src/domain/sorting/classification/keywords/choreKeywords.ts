import type { KeywordTable } from './keywordTable';

/** Done at home to keep the household, garden, pets or belongings going. */
export const CHORE_KEYWORDS: KeywordTable = {
  strongVerbs: {
    cleaning: `wash hand-wash rinse soak scrub scour mop sweep vacuum vaccum vacum hoover dust
      wipe-down disinfect sanitise sanitize sterilise sterilize descale degrease deep-clean
      spring-clean steam-clean pressure-wash power-wash jet-wash declutter clean-out`,
    laundry: `launder fold put-away hang-up hang-out-washing put-wash-on air-out`,
    cooking: `cook bake roast boil fry simmer marinate defrost thaw chop peel knead preheat reheat
      meal-prep batch-cook`,
    waste: `throw-out throw-away chuck-out`,
    repairs: `unclog unblock caulk recaulk regrout repaint varnish spackle rewire reupholster
      winterise winterize childproof babyproof`,
    garden: `mow rake prune repot deadhead fertilise fertilize aerate strim weed shovel sow`,
  },
  verbs: {
    cleaning: `clean tidy wipe polish shine straighten clear-out clear-off empty unload air dry iron
      steam spray flush drain purge toss dispose get-rid-of recycle compost shred pick-up-toys
      pick-up-room pick-up-house pick-up-poop pick-up-dog-poop neaten de-ice vac clean-up-after`,
    storing: `pack unpack repack stow box-up bag-up stack rearrange put-back put-out put-up
      take-down bring-in open-mail open-post sort-mail sort-post`,
    cooking: `grill freeze slice brew pickle heat set-table lay-table prep-breakfast prep-lunch
      prep-dinner prep-food prep-veg prep-vegetable prepare-breakfast prepare-lunch prepare-dinner
      prepare-food plan-dinner`,
    repairs: `repair mend paint stain sand seal reseal grout glue tighten sharpen lubricate grease
      hang rehang mount assemble disassemble dismantle put-together hook-up plug-in unplug touch-up
      refinish insulate bleed inflate pump-up hem darn sew-button rescreen weatherproof waterproof
      resurface`,
    devices: `charge recharge back-up`,
    garden: `water plant replant transplant dig trim cut-back cut-down harvest`,
    pets: `feed bathe groom deworm house-train potty-train muck-out let-out let-in`,
  },
  weakVerbs: {
    general: `make fix replace change swap install reinstall set-up clean-up clear organise organize
      reorganise reorganize sort put move remove take-out load fill cut measure decorate label cover
      lock turn-on turn-off flip brush treat adjust attach connect store secure restore patch fit
      lay spread`,
  },
  strongTerms: {
    housework: `chores housework housekeeping laundry ironing dishes washing-up hoovering vacuuming
      dusting mopping tidying decluttering spring-cleaning yard-work gardening weeding mowing
      meal-prep meal-plan plan-meal`,
    waste: `trash garbage rubbish bins recycling recyclables`,
    pets: `litter-box litter-tray cat-box walk-dog dog-walk poop`,
  },
  terms: {
    housework: `cleaning washing cooking baking packing mess clutter junk stain mould mold mildew
      limescale cobweb`,
    rooms: `kitchen bathroom bedroom room living-room dining-room lounge hallway stairs staircase
      attic loft basement cellar garage shed pantry larder closet wardrobe cupboard playroom mudroom
      utility-room conservatory den foyer entryway porch patio deck decking balcony ensuite loo
      upstairs downstairs crawl-space barn kitchenette nursery sunroom washroom laundry-room
      guest-room spare-room carport workbench hall`,
    building: `floor flooring floorboard wall ceiling roof gutter downspout drainpipe chimney
      fireplace door doorbell doorknob knob hinge latch window windowsill sill baseboard skirting
      molding moulding tile grout drywall plaster siding insulation banister railing handrail
      backsplash wallpaper awning shutter vent duct threshold doorframe deadbolt weatherstrip
      weather-stripping soffit fascia shingle skylight hearth laminate lino linoleum`,
    plumbing: `sink toilet bathtub tub shower-head faucet tap drain pipe plumbing leak leaky
      disposal boiler furnace radiator heater water-heater softener sump thermostat hvac
      air-conditioner humidifier dehumidifier filter outlet socket fuse wiring light-switch fixture
      chandelier smoke-alarm smoke-detector detector cistern septic spigot u-bend breaker dimmer
      sconce ceiling-fan air-filter water-filter`,
    appliances: `fridge refrigerator freezer oven stove hob cooker microwave dishwasher washer dryer
      washing-machine kettle toaster coffee-maker coffee-machine grill bbq extractor appliance
      roomba`,
    furniture: `furniture sofa couch armchair bed mattress crib cot dresser drawer shelf shelves
      shelving bookshelf bookshelves bookcase cabinet counter countertop worktop nightstand
      headboard mantel mirror curtain blinds drapes rug carpet futon ottoman recliner sideboard
      bench vanity bunk upholstery`,
    linen: `sheets bedding linen duvet comforter pillowcase hamper whites darks delicates`,
    garden: `garden yard backyard lawn grass hedge bush shrub tree branches leaves weeds plants
      houseplant flower-bed planter seedling roses orchid fence gate driveway sidewalk walkway
      greenhouse allotment compost sprinkler irrigation hose pond hot-tub mower lawnmower snowblower
      firewood stump trellis snow flowerpot ivy moss brambles nettles perennials succulents fern
      vine sod turf pergola gazebo fire-pit raised-bed veg-patch`,
    pets: `aquarium fish-tank cage hutch coop litter feeder birdbath puppy-training dog-training
      flea heartworm terrarium`,
    meals: `leftovers packed-lunch lunches lunchbox meal supper casserole stew lasagna lasagne
      dough`,
    decorations: `decorations christmas-lights xmas-lights christmas-tree`,
    vehicles: `tyre-pressure tire-pressure oil-level screenwash`,
  },
  weakTerms: {
    home: `house home apartment flat desk table chair lamp light fan box bin basket frame suitcase
      tools toys clothes storage pool mailbox outside alarm`,
    devices: `computer laptop pc printer router modem wifi ipad iphone tablet phone hard-drive
      speaker stereo firmware alexa chromecast roku phones phone-backup ring-doorbell`,
    pets: `dog cat puppy kitten pet rabbit hamster guinea-pig chickens`,
    meals: `breakfast dinner lunch`,
  },
};
