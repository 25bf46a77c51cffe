/** Weak terms of Errands: a bare product name is something to buy, but "make pasta" is not. */
export const PRODUCT_NAMES = {
  dairy: `milk egg butter cheese cheddar mozzarella parmesan feta brie ricotta yogurt yoghurt cream
    creamer margarine tofu hummus half-and-half`,
  fruit: `fruit apple banana orange lemon lime grape grapefruit pear peach plum apricot cherry berry
    strawberry blueberry raspberry blackberry cranberry melon watermelon cantaloupe pineapple mango
    kiwi avocado coconut raisin clementine satsuma fig prune pomegranate papaya nectarine tangerine
    rhubarb`,
  vegetables: `vegetable veg veggie salad lettuce spinach kale arugula cabbage broccoli cauliflower
    carrot celery cucumber tomato potato onion shallot scallion leek garlic ginger pepper chili
    chilli jalapeno mushroom zucchini courgette eggplant aubergine squash pumpkin corn pea bean
    lentil chickpea asparagus beet beetroot radish parsnip turnip sprouts olive artichoke fennel
    chard okra yam swede edamame greens`,
  meat: `meat chicken beef mince steak pork ham bacon sausage lamb turkey salami pepperoni burger
    hamburger hot-dog meatball ribs fish salmon tuna cod shrimp prawn brisket chorizo prosciutto
    veal duck sardine mackerel haddock tilapia crab lobster scallop mussel seafood sushi`,
  bakery: `bread loaf bagel bun baguette croissant muffin crumpet tortilla pita cake cupcake pie
    cookie biscuit brownie donut doughnut pancake waffle pastry pizza sandwich`,
  pantry: `food ingredient rice pasta spaghetti noodle quinoa couscous flour sugar salt yeast
    baking-soda baking-powder cereal oats oatmeal porridge granola muesli honey jam jelly marmalade
    syrup nutella oil vinegar ketchup mustard mayo mayonnaise sauce salsa pesto dressing gravy soup
    broth spice seasoning herb basil parsley cilantro coriander oregano thyme cumin paprika turmeric
    cinnamon nutmeg vanilla cocoa curry taco pickles breadcrumbs cornflour cornstarch molasses
    tahini miso relish chutney marmite ramen macaroni risotto burrito rosemary sage dill chives`,
  snacks: `snack chips crisps cracker pretzel popcorn nut peanut almond cashew walnut pecan
    chocolate candy sweets gum mint marshmallow ice treats protein`,
  drinks: `coffee tea juice soda coke cola lemonade seltzer tonic kombucha gatorade beer wine cider
    champagne prosecco vodka gin rum whisky whiskey bourbon tequila liquor alcohol booze drinks
    water water-bottle`,
  cleaning: `detergent soap bleach cleaner sponge wipes disinfectant freshener fabric-softener
    dryer-sheets dish-soap dishwasher-tablet dishwasher-detergent vacuum-bag windex lysol clorox
    febreze swiffer broom bucket`,
  household: `toilet-paper toilet-roll loo-roll tp kitchen-roll paper-towel tissue kleenex napkin
    foil cling-film plastic-wrap ziploc bag battery bulb light-bulb candle matches lighter towel
    pillow cushion blanket hanger mat mug cup plate bowl pan pot knife knives fork spoon jar bottle
    container tupperware vase clock blender umbrella flowers propane charcoal key toothpick straw
    coaster tablecloth placemat doormat cutlery silverware spatula whisk colander grater peeler
    opener corkscrew tray rack skillet crockpot slow-cooker air-fryer mixer thermos flask cooler
    cutting-board chopping-board shower-curtain liner plunger holder dispenser organiser organizer
    lampshade nightlight stool trap repellent bug-spray spray ornament wreath poster picture-frame
    photo-frame kitchen-towel tea-towel`,
  toiletries: `toiletries shampoo conditioner toothpaste toothbrush mouthwash deodorant razor
    shaving-cream lotion moisturiser moisturizer sunscreen sunblock body-wash face-wash shower-gel
    makeup mascara lipstick eyeliner concealer nail-polish lip-balm chapstick perfume cologne
    hairspray hair-dye tampon pads cotton q-tips sanitiser sanitizer diaper nappy formula cleanser
    serum gel mousse aftershave blades tweezers clippers comb hairbrush hair-ties hair-dryer
    eyeshadow blush powder loofah condom dental-floss`,
  pharmacy: `paracetamol ibuprofen aspirin tylenol advil painkiller antihistamine plasters bandage
    band-aid thermometer inhaler glasses sunglasses contacts contact-lens contact-solution lens
    drops ointment antacid lozenge cough-syrup decongestant laxative vaseline gauze saline epipen
    probiotic melatonin magnesium zinc brace insole earplugs first-aid-kit hearing-aid`,
  clothing: `shoes boots sneakers trainers running-shoes sandals slippers heels sock tights
    underwear bra shirt tshirt blouse sweater jumper hoodie cardigan jacket coat raincoat suit tux
    tie dress skirt pants trousers jeans shorts leggings pajamas pyjamas swimsuit hat scarf gloves
    belt uniform costume outfit wallet purse handbag backpack luggage necklace earring bracelet ring
    watch watch-battery watch-band watch-strap jewelry jewellery clothing top vest blazer fleece
    parka sweatshirt sweatpants tracksuit robe gown nightie boxers knickers panties lingerie bikini
    trunks swimwear bathing-suit wetsuit goggles helmet cap beanie mittens wellies cleats flip-flops
    laces shoelace cufflinks tote rings watches gym-bag gym-kit yoga-mat`,
  stationery: `pen pencil marker sharpie crayon highlighter eraser notebook notepad envelope tape
    scissors stapler staples ink toner cartridge printer-ink printer-paper wrapping-paper post-it
    sticker balloon ribbon stationery yarn fabric binder planner divider clip paperclip pin magnet
    ruler calculator cardstock index-card whiteboard chalk velcro thread needle zipper beads glitter
    canvas ring-binder`,
  hardware: `screw bolt hook hammer screwdriver wrench drill ladder sandpaper paint paint-brush
    primer lumber timber plywood wood cement gravel mulch soil fertiliser fertilizer seed
    weed-killer rope tarp flashlight torch padlock wiper antifreeze parts bracket anchor clamp dowel
    rod rail pole wire chain valve fitting coupling connector gasket nozzle pump tubing tube pvc
    conduit sealant silicone epoxy adhesive putty filler roller pliers chisel blade chainsaw trimmer
    wheelbarrow spade trowel paver brick concrete duct-tape zip-tie wd40 extinguisher coolant
    spark-plug headlight kit`,
  electronics: `charger phone-charger phone-case screen-protector cable cord adapter adaptor
    headphones earbuds headset keyboard mouse usb hdmi sim remote camera kindle airpods smartwatch
    fitbit monitor webcam microphone mic tripod controller dongle ssd sd-card memory-card
    flash-drive power-strip surge-protector case`,
  pets: `dog-food cat-food pet-food fish-food cat-litter kitty-litter dog-treats kibble birdseed
    leash collar`,
  babies: `stroller pram pushchair buggy car-seat high-chair bassinet playpen pacifier dummy bib
    onesie sippy-cup baby-monitor baby-gate doll`,
  outdoors: `tent sleeping-bag lantern hammock ball racket racquet bait scooter`,
};
