export default {
  house: {
    direct: `back_home buy_a_home buy_a_house condo dream_home estate_agent home_sweet_home
      homeowner house_hunting housewarming mortgage move_house open_house realtor stay_at_home
      stay_home stay_in townhouse 🏘 🏠 🏡`,
    related: `apartment cabin cellar come_home curtains dorm get_home go_home home_town homesick
      hometown indoors landlady landlord lease loft mansion move_in move_out my_flat native_place
      neighborhood neighbourhood porch property relocate rent renting residence roof staycation
      tenant terrace village`,
    weak: `attic balcony basement door driveway garage home inside move neighbor neighbour patio
      place room window yard`
  },
  bed: {
    direct: `asleep bedding comforter doze duvet early_to_bed fall_asleep go_to_bed
      good_night_sleep lay_in lay_in_bed lie_in napped nighty_night nite_nite off_to_bed pillow
      power_nap sheets siesta sleep_in sleep_through sleep_well sleepytime slept_in slumber snooze
      stay_in_bed 💤 😴 🛌 🛏`,
    related: `bedroom blanket dream good_night goodnight insomnia lay_down lie_down nightmare
      no_sleep not_fall_asleep not_sleep oversleep pajamas pjs pyjamas quilt rest rested sleepless
      sleepover sleepy snore well_rested`,
    weak: `exhausted hotel hungover lazy tired wake wake_up`
  },
  sofa: {
    direct: `armchair chill_at_home chillax chillin couch_potato day_of_rest feet_up futon laze
      lazy lazy_sunday loaf_around lounge_around put_my_feet_up recliner relax_at_home rest_day
      veg_out 🛋`,
    related: `chill chilled comfy cosy cozy curl_up cushion day_off do_absolutely_nothing
      do_nothing downtime ikea me_time off_work procrastinate relax relaxed rug snuggle
      stay_at_home stay_home stay_in staycation take_it_easy time_to_myself unwind`,
    weak: `blanket break chair comfortable decor free_time lamp netflix rest sunday weekend`
  },
  bath: {
    direct: `bath_bomb bathe cold_shower face_mask facial have_a_cold_shower hot_spring hot_tub
      jacuzzi massage pamper pampering sauna shower showered skin_care skincare 💅 💆 🚿 🛀 🛁 🧖
      🧼`,
    related: `bathroom bubbles cologne lotion manicure me_time nails_done pedicure restroom
      shampoo shave soap steam_room toilet treat_myself wash_my_hair`,
    weak: `hygiene nails perfume`
  },
  "alarm-clock": {
    direct: `clocks_change daylight_saving early_morning get_up_early late_for on_time oversleep
      run_late sleep_through_my_alarm up_early wake_up_early wake_up_late ⌚ ⏰ ⏱ 🕐`,
    related: `4am 5am 6am a_watch get_up late miss_my_alarm morning_routine new_watch punctual
      wake wake_up woken wristwatch`,
    weak: `7am awake early hurry monday morning rush`,
    excluded: `time`
  },
  laundry: {
    direct: `change_the_sheets clean_sheets clothesline detergent do_the_washing dry_cleaner
      dry_cleaning fold_clothes fold_the_laundry fresh_sheets hang_the_washing ironed ironing
      wash_clothes washing_line 🧦 🧺`,
    related: `chore chores fold hamper iron sheets sock stain towel wash`,
    weak: `housework`
  },
  broom: {
    direct: `chore clean_my_room clean_out clean_the_house clean_up cleaned cleaner cleanup
      clear_out declutter deep_clean dust dusting hoover mop roomba scrub spotless spring_clean
      take_out_the_bin take_out_the_trash tidy_up vacuum 🗑 🧹 🧽`,
    related: `bins bleach chores_done clutter dirt dirty dumpster filthy garbage get_rid_of junk
      litter maid mess messy neatly organise organised organize organized polish power_wash
      pressure_wash rearrange recycle recycling reorganise reorganize rubbish sort_out sponge
      throw_away throw_out trash trash_can wipe`,
    weak: `basement carpet closet floor garage mold mould neat spill stain`
  },
  dishes: {
    direct: `clean_the_kitchen dishwasher do_the_dishes pots_and_pans wash_the_dishes wash_up`,
    related: `chore housework`,
    weak: `kitchen`
  },
  groceries: {
    direct: `aldi asda big_shop costco errand farmer_market food_shopping grocer instacart kroger
      lidl morrisons publix run_errand safeway sainsbury sam_club tesco trader_joe waitrose
      wal_mart walmart weekly_shop wegmans whole_foods woolworths 🛒`,
    related: `aisle butcher cashier checkout coupon freezer fridge in_line market pantry produce
      refrigerator restock run_out_of shopping_list stock_up store supplies target`,
    weak: `buy milk shopping vegetable`
  },
  "shopping-bag": {
    direct: `bargain black_friday boutique buy_a_new buy_new car_boot charity_shop clearance
      flea_market garage_sale go_shopping good_deal great_deal on_sale outlet_mall primark
      retail_therapy sephora shopped shopping_spree splurge thrift thrift_store thrifted thrifting
      window_shopping yard_sale zara 👛 👜 🛍`,
    related: `amazon antique bag bought brand_new buy cosmetics coupon discount ebay etsy
      gift_card handbag haul ikea lipstick makeup market new_shoe order_online perfume purchase
      purchased purse shoe sneaker souvenir store target treat_myself vintage voucher walmart`,
    weak: `afford cheap clothes customer dress item new order outlet price product refund`
  },
  clothes: {
    direct: `a_suit blazer blouse cardigan coat dress dress_up gown hoodie jacket jeans jumper
      kurta leggings new_shoe new_suit pants saree sari shorts skirt sweater trousers try_on
      tshirt tuxedo uniform 👔 👕 👖 👗 👚 👞 👟 👠 🧥 🩳`,
    related: `attire belt bikini boots bra cap cloth costume denim fashionable heels ironed
      ironing jersey leather lingerie pajamas pyjamas robe sandals scarf shoe silk sleeve sneaker
      sock stylish suit swimsuit tailor trainers tux underwear vest wardrobe wear`,
    weak: `fit get_ready hat look_good makeup size style thrift`
  },
  haircut: {
    direct: `bad_hair_day balayage bangs blow_dry blowout braid buzz_cut cut_my_hair dye_my_hair
      fringe good_hair_day hair_cut hair_done hairdo hairstylist highlights new_hair perm stylist
      ✂ 💇 💈`,
    related: `bald beard beauty_parlor beauty_parlour blond blonde brunette curls dye eyebrows
      groom groomer lashes makeover makeup manicure moustache mustache nails_done pedicure razor
      shave waxing wig 💅`,
    weak: `beauty nails trim`
  },
  tools: {
    direct: `assemble b_and_q carpenter carpentry contractor drill electrician fix_up fixed_my
      fixed_the flat_pack flatpack hardware_store home_depot lowes mechanic mend plumber plumbing
      put_up_shelves repaired screwdriver tinker toolbox weld woodwork woodworking ⚙ 🔧 🔨 🔩 🛠
      🧰 🪚 🪛`,
    related: `appliance boiler break_down brick broke_down broken build builder cabinet cement
      chimney clog concrete construction deck drain electrical faucet fence fix flat_tire
      flat_tyre furnace generator glue gutter hardware heater ikea install ladder leak leaky motor
      not_work oil_change pipe put_together rebuild refrigerator remodel renovate repairman
      replace restore rewire roof setup sewer shed shelf shelves stop_working tap tile unclog
      wiring workshop`,
    weak: `broke engine fridge furniture garage lego machine nail project screw set_up toilet
      wood`
  },
  "paint-roller": {
    direct: `coat_of_paint paint_the_bathroom paint_the_bedroom paint_the_fence paint_the_house
      paint_the_kitchen paint_the_living_room paint_the_room paint_the_spare_room paint_the_wall
      primer redecorate remodel reno renovate repaint wallpaper`,
    related: `curtains decor decorate flooring home_improvement interior makeover paint painted
      plastering tile varnish`,
    weak: `carpet ceiling rearrange wall`
  },
  parcel: {
    direct: `amazon care_package courier delivered dhl fedex flipkart in_the_mail in_the_post
      move_house move_out moving_day my_order online_shopping order_online shipment unbox unpack
      usps 📦 🚚`,
    related: `arrive deliver ebay etsy move_away move_in move_to movers moving ordered relocate
      shipped storage subscription`,
    weak: `move order pack receive return send shipping`
  },
  key: {
    direct: `close_on first_apartment first_home get_the_key lease lock_myself_out locksmith
      lose_my_key move_in new_place sign_the_lease 🔐 🔑 🗝`,
    related: `apartment condo eviction flats housewarming landlord lock mortgage move_house
      my_flat password tenant`,
    weak: `deposit move_out realtor`
  }
};
