export default {
  car: {
    direct: `audi bmw car_accident car_died car_park car_wash carpool chevy convertible
      dealership drive_home driver driver_license driving_licence driving_license driving_test dui
      ferrari flat_tire flat_tyre ford gas_station hatchback honda hyundai interstate jeep kia
      learner_permit lexus limo long_drive lyft mazda mercedes minivan mot mustang my_flat_tire
      my_flat_tyre nissan oil_change park_the_car parked parking parking_lot parking_space
      parking_spot parking_ticket petrol porsche pulled_over roadtrip run_into_my_car sedan
      speeding speeding_ticket subaru suv tesla test_drive tires toyota truck trucker tyre uber
      van volkswagen volvo windscreen windshield ⛽ 🏍 🏎 🚕 🚗 🚘 🚙 🛻`,
    related: `a_lift a_ride accident auto brake break_down broke_down bumper campervan commute
      crash diesel dmv engine f1 fender_bender formula_1 freeway fuel garage gas gasoline go_kart
      highway mechanic motor motorbike motorcycle motorway nascar pickup pull_over road_rage rv
      school_run steering tire toll tow transmission wreck`,
    weak: `drop_off licence license ride riding road rode traffic wheel`
  },
  bus: {
    direct: `coach_trip double_decker greyhound megabus miss_my_bus public_transportation 🚌 🚍
      🚏 🚐`,
    related: `commute commuting field_trip school_trip transport transportation`,
    weak: `coach conductor fare`
  },
  train: {
    direct: `amtrak bullet_train carriage eurostar interrail light_rail locomotive miss_my_train
      monorail streetcar the_tube the_underground 🚂 🚃 🚄 🚅 🚆 🚇 🚉 🚊`,
    related: `commute commuter commuting conductor platform public_transport
      public_transportation station tube underground`,
    weak: `journey`
  },
  plane: {
    direct: `air_travel airfare boarding boarding_pass easyjet flew flown fly heathrow jfk
      layover miss_my_flight overseas pilot plane_ticket red_eye runway ryanair sky_diving
      stopover take_off takeoff tsa turbulence ✈ 🚁 🛩 🛫 🛬`,
    related: `africa alaska america asia australia brazil business_trip canada china dubai egypt
      emigrate europe france germany greece helicopter iceland indonesia international ireland
      italy japan jet_lag jet_lagged jetlag jetlagged korea malaysia mexico nepal netherlands
      norway paragliding passport peru philippines portugal russia singapore skydiving spain
      sweden thailand traveling travelling turkey_trip usa vietnam visa`,
    weak: `country england foreign india landed trip uk vacation`
  },
  boat: {
    direct: `canoe canoeing catamaran gondola houseboat jet_ski kayak kayaking marina narrowboat
      paddle_boarding paddleboard paddleboarding pontoon raft rafting regatta speedboat
      whale_watching ⚓ ⛴ ⛵ 🚢 🚣 🚤 🛥 🛶`,
    related: `bay canal dock loch paddle pier port reservoir river rowing tubing waterfront`,
    weak: `dolphin island navy sea whale`,
    excluded: `shipped`
  },
  "traffic-light": {
    direct: `bumper_to_bumper commuter congestion green_light gridlock no_traffic road_works
      roadworks stuck_in_traffic tailback 🚥 🚦 🚧`,
    related: `construction_zone cut_me_off detour drive_to_work freeway highway interstate
      motorway road_rage roundabout school_run way_to_work`,
    weak: `road stuck stuck_on way_home`
  },
  suitcase: {
    direct: `airbnb business_trip check_in check_into go_on_a_trip honeymoon hostel itinerary
      motel on_holiday out_of_town pack_my_bag packed passport resort tour traveled traveling
      travelled travelling vaca vacationing vacay vaction weekend_away 🏨 🛂 🧳`,
    related: `abroad alaska australia b_and_b bali booked brazil california canada china cruise
      destination dubai egypt europe flight florida france germany goa greece hawaii holidays
      iceland indonesia inn ireland italy japan kerala kodaikanal korea las_vegas leave_for lisbon
      lodge malaysia manali mexico nepal netherlands norway ooty overseas pack paris peru
      philippines portugal retreat road_trip rome scotland singapore spain spring_break sweden
      thailand tourist traveler traveller unpack vegas vietnam villa visa voyage`,
    weak: `airport away foreign home_town hometown native_place reservation souvenir visit`
  },
  map: {
    direct: `compass day_out detour excursion expedition exploring geocaching get_lost gps
      orienteering outing road_trip roadtrip scavenger_hunt scenic_route sightsee tourist
      tourist_spot treasure_hunt wrong_turn 🌍 🌎 🌏 📍 🗺 🧭`,
    related: `backpacking countryside destination itinerary landmark new_city new_places new_town
      picnic_spot tour travel trip village wander`,
    weak: `country discover journey location place route somewhere state visit`,
    excluded: `lost`
  },
  beach: {
    direct: `bahamas bali beachside boardwalk cancun caribbean coastal dunes goa hawaii lagoon
      maldives maui palm_tree rock_pool sand_castle sandcastle sandy seashell seashore surf
      surfboard surfer surfing tide tide_pool waves 🌊 🌴 🏄 🏖 🏝 🐚 👙 🦀`,
    related: `bay bikini brighton cliff cornwall cove crab dolphin florida ibiza jellyfish
      lighthouse miami paradise pier reef resort seagull shell snorkel snorkeling snorkelling
      sunbathe sunbathing vacation whale`,
    weak: `holiday lake sunburn sunburnt sunscreen`
  },
  mountain: {
    direct: `bouldering canyon climb everest glacier grand_canyon highlands hiked hiker
      hill_station hillwalking himalayas lake_district manali munro ooty ridge rock_climbing
      rockies snowdon trekking volcano yosemite ⛰ 🌋 🏔 🗻 🥾 🧗`,
    related: `altitude backpacking cave cliff colorado gorge moor mt national_park scenery scenic
      ski skiing slopes snowboard snowboarding switzerland trail valley viewpoint waterfall
      yellowstone`,
    weak: `countryside mount nature view`
  },
  tent: {
    direct: `camp_out camped camper campervan campfire caravan coachella glastonbury rv s_more
      scouts sleeping_bag smores ⛺ 🏕`,
    related: `bonfire cabin festival fire_pit firepit hammock hunting marshmallow outdoors`,
    weak: `wilderness`
  },
  park: {
    direct: `arboretum botanic_garden botanical_garden central_park dog_park people_watching
      swings 🏞 🛝`,
    related: `fountain fresh_air frisbee gardens grass hide_and_seek kite lake meadow outdoor
      outdoors outside pond promenade river squirrel`,
    weak: `field nature sit_outside slide stroll swing`
  },
  city: {
    direct: `amsterdam bangalore bangkok barcelona berlin boston brooklyn chennai chicago
      chinatown delhi dublin edinburgh eiffel_tower hong_kong hyderabad kolkata las_vegas lisbon
      london los_angeles madrid manhattan melbourne mumbai new_york nyc old_town paris prague rome
      rooftop san_francisco seattle seoul shanghai sydney times_square tokyo toronto uptown
      vancouver vegas vienna 🌃 🌆 🌉 🏙 🗼 🗽`,
    related: `architecture atlanta austin bridge capital dallas dc denver dubai glasgow
      high_street houston istanbul manchester miami nashville new_orleans nightlife philadelphia
      portland sightseeing singapore tower town venice washington`,
    weak: `crowd neighborhood neighbourhood street`
  },
  museum: {
    direct: `acropolis archaeology castle colosseum fort heritage historic historical louvre moma
      palace ruins smithsonian taj_mahal tate 🏛 🏰`,
    related: `ancient architecture attorney capitol city_hall court culture dinosaur embassy
      fossil government history jury jury_duty landmark medieval parliament planetarium pyramid
      sculpture sightseeing statue temple town_hall trial`,
    weak: `art bank election judge lawyer library politics`
  },
  church: {
    direct: `abbey altar baptised baptism baptized basilica bible bible_study communion
      confirmation congregation evensong gospel hymn jesus lent_service minister monk nun pastor
      preacher priest rabbi sermon sunday_school tirumala tirupati vicar ⛪ ✝ 🕌 🕍 🛐 🛕`,
    related: `catholic choir christian faith god good_friday gurudwara holy mass monastery mosque
      pilgrimage pray prayer praying prophet religious ritual sacred shabbat shrine synagogue
      temple`,
    weak: `easter lord pooja puja service spiritual`
  },
  "ferris-wheel": {
    direct: `alton_towers bumper_car candy_floss carousel cotton_candy disney_world disneyland
      disneyworld fete fun_fair legoland london_eye mela merry_go_round roller_coaster
      rollercoaster six_flags state_fair the_fair universal_studios 🎠 🎡 🎢 🎪`,
    related: `arcade at_disney boardwalk christmas_market circus disney festival go_to_disney
      parade rides water_park waterpark`,
    weak: `fair`
  }
};
