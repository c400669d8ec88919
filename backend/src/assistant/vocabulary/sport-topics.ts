import type { TopicDefinition, TopicDefinitions } from './topic';

function defineSport(names: string, lists: TopicDefinition = {}): TopicDefinition {
  return { names, excludedVibes: ['talk', 'study', 'music'], ...lists };
}

export const SPORT_TOPICS: TopicDefinitions = {
  basketball: defineSport('basketball, hoops, bball, b ball', {
    requests: 'hoop, hooping, ball up, shoot around, shoot hoops, nba, wbb, mbb',
    clues: 'full court, half court, dunk, three point, free throw, march madness',
  }),
  soccer: defineSport('soccer, futsal, futbol, footy', { clues: 'world cup, premier league' }),
  football: defineSport('football, gridiron', { clues: 'super bowl, touchdown, big game, nfl' }),
  volleyball: defineSport('volleyball, vball', { clues: 'bump set' }),
  baseball: defineSport('baseball', { clues: 'first pitch, inning' }),
  tennis: defineSport('tennis', { exceptions: 'table tennis' }),
  'table tennis': defineSport('table tennis, ping pong, pingpong'),
  'racket sports': defineSport('racket sport, racquet sport', {
    clues: 'pickleball, badminton, squash court, racquetball',
    includes: ['tennis', 'table tennis'],
  }),
  frisbee: defineSport('frisbee, disc golf, ultimate frisbee', { requests: 'ultimate' }),
  swimming: defineSport('swim, swimming, swimmer, aquatics', {
    requests: 'pool',
    clues: 'laps, freestyle, backstroke',
  }),
  running: defineSport('running, runner, jog, jogging, run club, fun run', {
    requests: 'run, go for a run',
    clues: 'run, 5k, 10k, half marathon, cross country, easy pace, track workout',
    exceptions:
      'student run, run by, run through, runs from, runs until, running time, long running',
    excludedVibes: ['talk', 'study', 'music', 'food', 'party'],
  }),
  cycling: defineSport('cycling, bike, biking, bicycle, cyclist, spin class', {
    requests: 'spin, spinning, bike ride',
  }),
  climbing: defineSport('climbing, bouldering, rock climbing, climber, climb', {
    requests: 'boulder, rock wall, climbing wall',
    clues: 'belay, top rope',
  }),
  hiking: defineSport('hike, hiking, trek, nature walk, hiker', {
    requests: 'go for a walk, take a walk',
    clues: 'trail, trailhead, backpacking, dish walk, dish loop',
    exceptions: 'trail mix',
  }),
  yoga: defineSport('yoga', { clues: 'vinyasa, hatha, asana, sun salutation, savasana, ashtanga' }),
  'strength training': defineSport('weightlifting, weight lifting, powerlifting, lifting', {
    requests: 'lift, weights, lift weights, strength, gains, get swole',
    clues: 'barbell, deadlift, squat, kettlebell, dumbbell, strength training, bench press',
  }),
  'martial arts': defineSport('martial art, self defense', {
    clues: `karate, judo, taekwondo, jiu jitsu, kung fu, aikido, muay thai, boxing, kickboxing,
      capoeira, krav maga, kendo, wushu, sparring`,
  }),
  'water sports': defineSport('water sport', {
    clues: 'surfing, kayak, kayaking, sailing, rowing, paddleboard, canoe, water polo, scuba',
    includes: ['swimming'],
  }),
  'winter sports': defineSport('winter sport, snow sport', {
    clues: 'ski, skiing, snowboard, snowboarding, ice skating, ice hockey',
  }),
  'other sports': {
    clues: `softball, lacrosse, rugby, cricket, golf, gymnastics, wrestling, fencing, field hockey,
      dodgeball, spikeball, kickball, archery, bowling, skateboarding`,
  },
  workouts: defineSport('workout, work out, fitness, cardio, working out', {
    requests: `exercise, exercising, gym, sweat, break a sweat, active, get moving, get in shape,
      get fit, move my body, physical activity, burn calories, heart rate up, hit the gym`,
    clues: `pilates, zumba, hiit, barre, circuit training, interval training, conditioning, crossfit,
      aerobics, calisthenics, tai chi, bodyweight, burpee, pickup, open gym, intramural`,
    includes: ['yoga', 'running', 'cycling', 'climbing', 'strength training', 'martial arts'],
    excludedVibes: ['talk', 'study', 'music', 'food', 'party'],
  }),
  'outdoor events': defineSport('outdoor, outdoors, open air', {
    requests: 'outside, outdoorsy, nature, fresh air, touch grass, sunshine',
    clues: 'lawn, picnic, camping, kayak, campfire, bonfire, under the stars, creek, beach, lake',
    exceptions: 'outdoor pool, outdoor center, outdoor education',
    includes: ['hiking', 'gardening', 'birding'],
    excludedVibes: ['talk'],
  }),
  "women's": { names: 'women, woman, female, ladies' },
  "men's": { names: 'men, male' },
};
