export default {
  cat: {
    direct: `calico catnip hairball kitties litter_box lose_my_cat maine_coon pet_cat purr
      purring put_cat_down put_cat_to_sleep siamese tomcat 🐈 🐱 🐾 😸 😺 😻`,
    related: `fur_baby paw pet pets stray vet whiskers`,
    weak: `adopt animal fur furry shelter`
  },
  dog: {
    direct: `bark beagle bulldog chihuahua collie corgi dachshund dog_park dog_walker doggie
      doggo dogsitting dogwalker german_shepherd golden_retriever goldendoodle good_boy greyhounds
      husky kennel labradoodle labrador leash lose_my_dog mutt pet_dog pit_bull pitbull play_fetch
      poodle pug pupper put_dog_down put_dog_to_sleep retriever rottweiler spaniel terrier wag
      walk_the_dog walkies 🐕 🐩 🐶 🐾 🦮`,
    related: `animal_shelter fetch fur_baby groomer paw pet pets stray tail vet`,
    weak: `adopt animal fox fur furry rescue shelter wolf`
  },
  rabbit: {
    direct: `hutch 🐇 🐰 🐹`,
    related: `chinchilla ferret gerbil guinea_pig hamster hedgehog petting_zoo`,
    weak: `animal easter fluffy mouse pet pets rat squirrel`
  },
  horse: {
    direct: `canter dressage foal gallop horseback riding_lesson rodeo saddle showjumping stables
      trail_ride trot 🏇 🐎 🐴`,
    related: `barn cowboy derby donkey jockey mule polo ranch unicorn`,
    weak: `camel riding stable`
  },
  cow: {
    direct: `bull calves farmer farming farmyard 🐂 🐄 🐐 🐑 🐖 🐮 🐷 🚜`,
    related: `agriculture alpaca barn bison buffalo countryside goat hay herd hog lamb llama mule
      paddy pasture petting_zoo pig piglet ranch sheep tractor wheat`,
    weak: `animal calf dairy field rural village`
  },
  elephant: {
    direct: `safari_park 🐅 🐒 🐘 🐯 🐼 🦁 🦒 🦓`,
    related: `animals cheetah giraffe gorilla hippo kangaroo koala leopard lion monkey panda
      penguin rhino sanctuary sloth tiger zebra`,
    weak: `africa alligator animal bear camel crocodile`
  },
  bird: {
    direct: `bird_feeder birdhouse blackbird blue_jay bluebird budgie canary cardinal cockatiel
      crow cuckoo dawn_chorus dove eagle falcon feeder finch goldfinch gull hawk heron hummingbird
      kingfisher magpie nest owl parakeet parrot peacock pigeon puffin raven seagull starling
      woodpecker wren 🐓 🐣 🐤 🐦 🐧 🦅 🦉 🦜 🪶`,
    related: `chick chickens coop feather flamingo flock hatch hen pelican penguin rooster`,
    weak: `tweet wildlife`
  },
  duck: {
    direct: `cygnet feed_the_duck geese goose gosling swan 🦆 🦢`,
    related: `heron pond`,
    weak: `canal drake lake river`
  },
  fish: {
    direct: `betta clownfish cod fish_and_chips guppy koi salmon tilapia 🐋 🐙 🐟 🐠 🐡 🐢 🐬 🐳
      🦈`,
    related: `bass catch_a_fish coral crab dolphin fishing jellyfish lobster octopus otter oyster
      prawn reef scuba sea_turtle seal shark shrimp snorkel snorkeling snorkelling stingray trout
      tuna turtle whale`,
    weak: `pond`
  },
  butterfly: {
    direct: `caterpillar chrysalis cocoon monarch 🐛 🦋`,
    related: `dragonfly firefly ladybird ladybug new_me personal_growth self_improvement
      transform 🐞`,
    weak: `freedom wings`
  },
  bee: {
    direct: `beehive bumble_bee busy_bee hive hornet pollinate wasp 🍯 🐝`,
    related: `ant ants beetle honey ladybird ladybug mosquito pollen sting stung 🐜 🐞`,
    weak: `bug buzz cockroach pest roach spider`
  },
  snail: {
    direct: `slow_down slow_morning slowest slowly slug take_it_slow 🐌`,
    related: `dawdle lag laggy lethargic slow tortoise worm`,
    weak: `drag_on frog lazy lizard procrastinate turtle`
  },
  plant: {
    direct: `aloe bonsai cacti cactus cuttings fern house_plant monstera new_leaf orchid planted
      planting pothos propagate repot succulent terrarium water_the_plant 🌱 🌵 🌿 🪴`,
    related: `bamboo basil germinate herb ivy mint moss rosemary seed seeds`,
    weak: `balcony garden green grow growth leaves tomato`
  },
  flower: {
    direct: `bluebell cherry_blossom dahlia dandelion flowering geranium hibiscus hydrangea
      jasmine lavender lilac lily lotus magnolia marigold orchid pansy peony petal poppy rose
      roses sakura sunflower wisteria 🌸 🌹 🌺 🌻 🌼 🏵 🪷`,
    related: `botanic_garden botanical_garden bud daffodil meadow pollen tulip`,
    weak: `fragrance garden scent spring`
  },
  tree: {
    direct: `acorn birch elm maple plant_a_tree redwood sapling sycamore treehouse willow 🌳 🌴`,
    related: `branch chipmunk countryside earth_day environment greenery hammock orchard pine
      shade squirrel`,
    weak: `environmental green leaves outdoors outside wood`
  },
  forest: {
    direct: `forest_bathing grove jungle nature_reserve nature_trail nature_walk rainforest
      redwoods state_park 🌲 🍄 🦌`,
    related: `badger bear cabin countryside coyote creek deer elk firewood forage foraging fox
      hike hiked hiking hunt hunting lumber moose moss mushroom pine raccoon stream swamp
      waterfall wildlife wolf yellowstone yosemite`,
    weak: `camping frog outdoors owl river scenery snake squirrel`
  }
};
