export default {
  dinner: {
    direct: `applebees banquet bistro buffet cafeteria canteen cheesecake_factory chilis
      cracker_barrel cuisine deliveroo dine dine_out diner diner_with dinner_party dinning
      doordash eat_out favorite_food favourite_food food_truck good_meal grubhub leftovers
      luncheon nandos nice_meal olive_garden outback potluck red_lobster restaraunt restaurent
      resteraunt restraunt resturant resturaunt steak steakhouse swiggy take_out_food takeaway
      takeout tapas texas_roadhouse uber_eats ubereats zomato 🍲 🍴 🍽 🥩`,
    related: `appetite appetizer beef breakfast brunch casserole caviar cheese chinese clam crab
      delicacy delicious din_din dish eat entree entrees ethiopian falafel feast fish_and_chips
      fondue foodie greek_food grub gyro ham hunger hungry indian italian kebab korean lamb_chop
      lebanese lobster lunchtime mashed_potato meat meatloaf menu mexican munch mussels mutton nom
      non_veg nosh om_nom order_in overeat oyster pie platter pork pork_chop potato prawn salmon
      sausage savory savoury scallop schnitzel seafood shawarma shrimp starve starving stuffed
      tasty thai veal vietnamese waiter waitress yum yummy 😋`,
    weak: `crave craving fasting flavor flavour portion reservation serve snack spicy table taste
      treat_myself wings`
  },
  cooking: {
    direct: `air_fryer batch_cook casserole chef cookbook cookery crock_pot crockpot from_scratch
      home_cooked homecooked instant_pot make_a_meal make_dinner make_food make_lunch make_supper
      marinate prepare_a_meal prepare_dinner prepare_food prepare_lunch pressure_cooker saute
      simmer slow_cooker stir_fry 🍳 🥘`,
    related: `bake baked baking blender boil butcher chili chilli chop curry dish dumpling fry
      garlic ginger gravy home_made homemade ingredient jam kitchen lasagna make_breakfast
      microwave onion oven pan pea pickle pot refrigerator roast sauce seasoning skillet spice
      stew toaster wok`,
    weak: `burnt delicious fridge leftovers meal mushroom potato prepare`
  },
  noodles: {
    direct: `asian_food chinese_restaurant chinese_takeaway chinese_takeout dim_sum dumpling
      gyoza hot_pot hotpot laksa lo_mein maggi momos pad_thai panda_express soba thai_food
      thai_restaurant udon wagamama wonton yakisoba 🍜 🥟 🥡 🥢`,
    related: `bao chinese egg_roll kimchi korean spring_roll stir_fry thai tofu vietnamese`,
    weak: `asian takeaway takeout`
  },
  pasta: {
    direct: `alfredo gnocchi italian_restaurant lasagna lasagne mac_and_cheese mac_n_cheese
      macaroni marinara meatball penne pesto ravioli rigatoni spagetti tortellini ziti 🍝`,
    related: `italian olive_garden parmesan risotto`,
    weak: `carbs italy`
  },
  pizza: {
    direct: `calzone deep_dish dominos little_caesar papa_john pizza_hut 🍕`,
    related: `flatbread garlic_bread mozzarella`,
    weak: `cheese italian slice takeaway takeout`
  },
  burger: {
    direct: `big_mac burger_king drive_through drive_thru five_guys french_fry fries happy_meal
      in_n_out maccas mcdonald mcdonalds mcds shake_shack wendys whataburger whopper 🌭 🍔 🍟`,
    related: `arbys cheat_day cheat_meal chick_fil_a chips diner hot_dog hotdog kebab kfc nugget
      onion_ring popeyes slider sonic`,
    weak: `greasy takeaway takeout`
  },
  sandwich: {
    direct: `bagel banh_mi cheesesteak hoagie lunch_box lunch_break lunchbox meal_deal panini
      pb_and_j pbj reuben sandwhich 🥙 🥪`,
    related: `a_wrap baguette falafel greggs gyro ham kebab lunch lunchtime panera peanut_butter
      picnic pita pret shawarma sub tuna`,
    weak: `cheese subway`
  },
  salad: {
    direct: `broccoli coleslaw dieting eat_clean eat_healthy eat_well healthy_breakfast
      healthy_dinner healthy_lunch healthy_meal kale keto lettuce paleo plant_based quinoa spinach
      vegetable veggie 🍅 🥑 🥒 🥕 🥗 🥦 🥬`,
    related: `asparagus avocado beetroot cabbage calorie carrot cauliflower courgette cucumber
      farmer_market healthy hummus lose_weight low_carb nutrition organic slimming tofu tomato
      weight_loss weight_watchers zucchini`,
    weak: `bean corn lbs pepper pounds weigh weight`
  },
  soup: {
    direct: `borscht chili chilli gazpacho goulash gumbo miso 🍲 🥣`,
    related: `casserole cereal congee dahl dal granola hot_pot lentil oatmeal oats pho porridge
      sambar`,
    weak: `bowl yoghurt yogurt`
  },
  rice: {
    direct: `bibimbap biriyani briyani butter_chicken dal indian_restaurant jambalaya jollof
      korma masala nasi_goreng paella paneer poke_bowl pulao tikka vindaloo 🍙 🍚 🍛`,
    related: `burrito_bowl chapati chinese couscous dosa idli indian korean naan paratha parotta
      poha pongal rasam roti sambar samosa stir_fry tandoori teriyaki thai upma`,
    weak: `spicy takeaway`
  },
  sushi: {
    direct: `bento japanese_restaurant omakase onigiri tempura wasabi 🍣 🍤 🍱`,
    related: `edamame hibachi japanese poke sake_bar salmon teriyaki`,
    weak: `japan seafood tokyo tuna`
  },
  taco: {
    direct: `burrito carnitas chipotle cinco_de_mayo enchilada fajita guac guacamole
      mexican_restaurant nachos quesadilla queso taco_bell tamale 🌮 🌯 🫔`,
    related: `empanada food_truck mexican salsa`,
    weak: `mexico`
  },
  "fried-egg": {
    direct: `bacon boiled_egg breakfast_in_bed brekkie eggs_benedict frittata hash_brown
      make_breakfast omelet omelette poached_egg scrambled scrambled_egg shakshuka 🍳 🥓 🥚`,
    related: `cereal dennys granola oatmeal porridge quiche sausage toast`
  },
  bread: {
    direct: `avocado_toast bagel baguette banana_bread brioche challah ciabatta cornbread
      focaccia garlic_bread knead loaves rye yeast 🍞 🥖 🥯 🫓`,
    related: `bake baked baker bun butter chapati crumpet flour gluten naan pretzel roti scone
      starter toast`,
    weak: `cheese jam oven`
  },
  "roast-chicken": {
    direct: `carvery chicken_wing christmas_dinner drumstick fried_chicken friendsgiving kfc
      pot_roast roast_beef rotisserie sunday_dinner sunday_lunch 🍖 🍗 🦃`,
    related: `beef chick_fil_a gravy ham meat mutton nandos nugget popeyes pork stuffing tandoori
      wings yorkshire_pudding`
  },
  barbecue: {
    direct: `bratwurst brisket charcoal cook_out grilled hot_dog hotdog pulled_pork ribs skewer
      smoker tailgate 🌭`,
    related: `backyard corn_on_the_cob garden_party kebab sausage steak 🍖 🥩`,
    weak: `burger labor_day memorial_day patio`
  }
};
