import type { KeywordTable } from './keywordTable';
import { PRODUCT_NAMES } from './productNames';

/** Buying, collecting, posting or going somewhere, and personal admin. */
export const ERRAND_KEYWORDS: KeywordTable = {
  strongVerbs: {
    shopping: `buy bought purchase order reorder pre-order shop go-shopping go-buy go-get stock-up
      get-more need-more`,
    carrying: `pick-up drop-off take-back send-back give-back sell donate give-away stop-by stop-at
      swing-by pop-to pop-into refuel`,
    admin: `pay paid repay prepay payoff deposit withdraw renew rebook reserve make-appointment
      make-appt make-reservation make-payment cancel`,
  },
  verbs: {
    shopping: `get grab fetch collect restock refill top-up redeem rent borrow price look-for-new
      find-new out-of shop-around price-check compare-prices get-quote get-estimate`,
    carrying: `return exchange mail ship deliver drop drive run-to visit fill-up send-package
      send-parcel send-gift send-present send-flowers send-form send-check send-cheque send-money
      send-payment`,
    admin: `book register sign-up enrol enroll subscribe transfer wire cash claim dispute insure
      refinance activate notarise notarize fill-out fill-in change-address update-address
      open-account close-account`,
  },
  weakVerbs: {
    general: `take bring pick post schedule reschedule sign fax obtain need new give find go-to
      head-to`,
  },
  strongTerms: {
    shopping: `groceries grocery shopping errand food-shop dry-cleaning dry-cleaner post-office
      gift-card refund parcel library-book school-run`,
    money: `bill tax taxes tax-return insurance mortgage rent loan student-loan credit-card
      debit-card bank banking direct-debit standing-order overdraft pension 401k 403b ira roth hsa
      fsa isa irs hmrc w-2 1099 p60 fafsa council-tax water-bill phone-bill parking-ticket
      credit-report credit-score car-payment meter-reading phone-contract phone-plan phone-insurance
      phone-repair phone-upgrade`,
    documents: `passport visa licence license registration dmv dvla mot subscription membership
      renewal warranty rebate birth-certificate social-security jury-duty medicare medicaid
      marriage-certificate death-certificate green-card global-entry precheck boarding-pass
      return-label shipping-label`,
    appointments: `appointment appt reservation prescription rx hair-cut oil-change car-wash
      eye-exam eye-test blood-test blood-work lab-work flu-shot flu-jab check-up smear-test
      driving-test teeth-cleaning dental-cleaning pap-smear annual-exam physical-exam dental-exam`,
    householdProducts: `trash-bag garbage-bag rubbish-bag bin-bag bin-liner laundry-detergent
      laundry-soap washing-up-liquid washing-powder cleaning-supplies cleaning-products`,
  },
  terms: {
    stores: `store shop supermarket market mall pharmacy chemist drugstore bakery butcher deli
      greengrocer newsagent florist off-licence charity-shop thrift garden-centre garden-center
      hardware-store amazon ebay etsy craigslist gumtree vinted costco walmart target ikea aldi lidl
      tesco sainsbury asda morrisons waitrose argos walgreens cvs kroger safeway publix wegmans
      trader-joe whole-foods home-depot lowes lowe menards homebase screwfix best-buy sam-club kohl
      macy nordstrom petco petsmart goodwill salvation-army oxfam meijer heb winco rite-aid
      dollar-store dollar-tree poundland primark superdrug halfords wickes currys john-lewis
      michaels hobby-lobby joann sephora ulta marshalls tj-maxx tk-maxx old-navy rei autozone
      office-depot harbor-freight wayfair`,
    shopping: `gift present coupon voucher receipt returns donation charity delivery package
      shipment postage stamps ups usps fedex dhl supplies order purchase sale trade-in business-card
      spare-key house-key key-copy`,
    places: `library cleaners launderette laundromat tailor cobbler barber hairdresser salon groomer
      mechanic dealership locksmith airport station embassy consulate courthouse council town-hall
      city-hall dump landfill recycling-centre recycling-center storage-unit daycare kennel notary`,
    health: `doctor dr gp dentist dental orthodontist hygienist optician optometrist dermatologist
      pediatrician paediatrician chiropractor physio physiotherapist podiatrist gynecologist obgyn
      cardiologist vet clinic hospital vaccine vaccination immunisation immunization mammogram
      colonoscopy x-ray mri ultrasound physical referral refill medical acupuncture osteopath chiro
      massage manicure pedicure facial waxing spa surgeon surgery specialist neurologist urologist
      oncologist ophthalmologist audiologist psychiatrist therapist midwife gyno derm biopsy
      screening braces retainer booster jab shots neuter spay microchip`,
    money: `payment fee fine toll dues tuition debt cheque checkbook cash money atm deposit savings
      finances credit statement paypal venmo amex mastercard utilities utility electric electricity
      broadband comcast verizon hoa lease retirement investment beneficiary allowance tithe
      child-support unemployment income paycheck payslip pay-stub premium deductible copay annuity
      escrow equity funds stocks brokerage bonds bitcoin vanguard fidelity schwab barclays hsbc
      natwest lloyds santander wells-fargo citi capital-one geico allstate aetna cigna xfinity
      vodafone t-mobile turbotax ezpass`,
    documents: `form paperwork permit deed id ssn claim ballot vote voter citizenship
      power-of-attorney license-plate plates tags address-change change-of-address`,
    travel: `ticket flight hotel airbnb motel hostel accommodation booking rental airfare airline
      campsite cruise ferry taxi uber railcard bus-pass parking u-haul movers moving-van shuttle
      limo train-ticket currency euros`,
    vehicles: `gas petrol diesel fuel tire tyre brakes windshield windscreen alignment smog
      emissions inspection car-service tune-up transmission muffler exhaust bumper recall`,
    hiredServices: `fixed repaired serviced cleaned checked replaced altered hemmed framed resized
      inspected changed rotated sharpened notarized appraised installed alterations mended
      dry-cleaned groomed tuned delivered printed copied`,
    housing: `real-estate realtor estate-agent viewing open-house tenancy exterminator
      pest-control`,
  },
  weakTerms: {
    admin: `account card check balance car truck van vehicle auto motorcycle motorbike pass plumber
      electrician handyman babysitter landlord lawyer solicitor attorney accountant benefits`,
    ...PRODUCT_NAMES,
  },
};
