import type { TopicDefinition, TopicDefinitions } from './topic';

export function defineField(
  names: string,
  clues: string,
  lists: TopicDefinition = {},
): TopicDefinition {
  return { names, clues, excludedVibes: ['party', 'music', 'sports'], ...lists };
}

/** Science, technology and medicine. */
export const ACADEMIC_TOPICS: TopicDefinitions = {
  AI: defineField(
    `ai, artificial intelligence, machine learning, ml, deep learning, llm, language model,
      large language model, neural network, neural net, generative ai, genai, gen ai, chatgpt, gpt`,
    `chatbot, reinforcement learning, computer vision, nlp, natural language processing, transformer,
      generative model, diffusion model, foundation model, openai, agentic, pytorch, vision model,
      image classifier, training data, fine tuning`,
  ),
  robotics: defineField(
    'robot, robotic, robotics',
    'drone, autonomous vehicle, self driving, humanoid, mechatronics, quadruped, rover',
  ),
  programming: defineField(
    'coding, software, coder, programmer, web dev, web development',
    `python, javascript, rust, java, c++, git, github, compiler, open source, leetcode, debugging,
      recursion, sql, api, write code, programming language`,
    { requests: 'code, swe, software engineering', includes: ['hackathons'] },
  ),
  cybersecurity: defineField(
    'cybersecurity, cyber, infosec, computer security, cyber security',
    'cryptography, encryption, malware, ransomware, phishing, capture the flag, ctf, password, hacker',
    { requests: 'security, hacking' },
  ),
  crypto: defineField('crypto, cryptocurrency, blockchain, bitcoin, web3', 'ethereum, stablecoin'),
  'data science': defineField(
    'data science, statistics, stats, analytics, data analysis',
    'data visualization, dataset, regression, bayesian, causal inference, big data, pandas',
    { requests: 'data' },
  ),
  'computer science': defineField(
    'computer science, cs, comp sci, compsci, computing',
    'algorithm, database, operating system, distributed system, computer, hci, data structure',
    { includes: ['AI', 'programming', 'cybersecurity'] },
  ),
  technology: defineField(
    'tech, technology',
    'semiconductor, virtual reality, augmented reality, internet, silicon valley, hardware',
    { requests: 'techy', includes: ['computer science', 'robotics', 'crypto', 'data science'] },
  ),
  'virtual reality': defineField(
    'virtual reality, vr, augmented reality, xr',
    'headset, metaverse',
  ),
  engineering: defineField(
    'engineering, engineer',
    'circuit, semiconductor, aerospace, mechanical, materials science, battery, microchip',
    { includes: ['robotics'] },
  ),
  design: defineField(
    'ux, user experience, product design, design thinking, graphic design, designer',
    'figma, prototyping, typography, user research, d.school',
    { requests: 'ui' },
  ),
  math: defineField(
    'math, mathematics, maths, mathematical, mathematician',
    `calculus, algebra, geometry, topology, number theory, theorem, probability, combinatorics,
      prime number, differential equation, integral, eigenvalue, conjecture`,
  ),
  physics: defineField(
    'physics, physicist',
    `quantum, particle, relativity, dark matter, superconductor, photon, neutrino, thermodynamics,
      gravitational, black hole, laser, electromagnetism, qubit, collider`,
  ),
  quantum: defineField('quantum, quantum computing, quantum computer', 'qubit, entanglement'),
  astronomy: defineField(
    'astronomy, astrophysics, cosmology, outer space, astronomer, astrophysicist',
    `galaxy, galaxies, exoplanet, black hole, telescope, nasa, mars, planets, cosmic, the universe,
      dark matter, astronaut, spacecraft, rocket, supernova, solar system, orbit, jupiter, saturn,
      the moon, asteroid, stargazing, observatory, big bang, spaceflight, satellite`,
    { requests: 'space, astro, universe, cosmos, planet, space exploration' },
  ),
  chemistry: defineField(
    'chemistry, chem, chemical, chemist',
    'molecule, catalyst, catalysis, polymer, stoichiometry, reaction mechanism, titration',
  ),
  'organic chemistry': defineField('organic chemistry, orgo, ochem, organic chem', 'chem 33'),
  genetics: defineField('genetics, genetic, genomics, gene, genome, dna', 'crispr, rna, heredity'),
  biology: defineField(
    'biology, bio, biological, biologist, life science, biotech, bioengineering, biotechnology',
    `protein, enzyme, cell, microbe, microbiome, bacteria, evolutionary, ecology, species, virus,
      organism, molecular, biochemistry, immunology`,
    { includes: ['genetics', 'neuroscience'], exceptions: 'cell phone, solar cell, fuel cell' },
  ),
  neuroscience: defineField(
    'neuroscience, neuro, brain, neuroscientist, neurobiology',
    'neuron, cortex, synapse, dopamine, hippocampus, alzheimers, neural circuit, neurology',
  ),
  psychology: defineField(
    'psychology, psych, psychologist, psychological, cognitive science, cogsci',
    'cognitive, cognition, behavioral, emotion, happiness, decision making, habit, personality',
  ),
  medicine: defineField(
    'medicine, medical, healthcare, health care, clinical, public health, global health, biomedical',
    `patient, physician, doctor, cancer, disease, vaccine, surgery, surgeon, hospital, epidemic,
      pandemic, epidemiology, oncology, cardiology, diagnosis, tumor, immunotherapy, grand rounds,
      antibiotic, diabetes, mcat, pre med, premed, med school`,
    { requests: 'doctor, med, premed, pre med, med school, medical school' },
  ),
  'mental health': defineField(
    'mental health, wellbeing, well being, wellness',
    `anxiety, depression, burnout, counseling, counselor, therapist, support group, stress,
      self care, loneliness, grief, psychiatry, therapy dog, self compassion`,
    { requests: 'therapy', includes: ['meditation'] },
  ),
  health: defineField('health, healthy', 'nutrition, sleep, diet, flu shot, longevity, aging', {
    includes: ['medicine', 'mental health'],
  }),
  energy: defineField(
    'clean energy, renewable, renewable energy, energy transition',
    `energy, solar, battery, batteries, power grid, the grid, electricity, wind power, wind farm,
      nuclear power, fusion, hydrogen, geothermal, fossil fuel, electric vehicle`,
    { exceptions: 'solar system, dark energy, high energy, your energy, energy drink' },
  ),
  oceans: defineField(
    'ocean, marine, oceanography, marine biology',
    'coral, reef, whale, kelp, sea level, fisheries, deep sea, shark, coastal, tide pool, octopus',
    { requests: 'sea' },
  ),
  climate: defineField(
    `climate, climate change, global warming, sustainability, environmental, the environment,
      climate crisis`,
    `carbon, emission, decarbonization, decarbonize, decarbonizing, net zero, greenhouse gas, warming,
      sea level, wildfire, drought, conservation, biodiversity, pollution, recycling, zero waste,
      sustainable, ecosystem, glacier, ice sheet, methane, heat wave, deforestation, renewable,
      clean energy, solar panel, solar power, wind power, fossil fuel, rising seas, compost,
      coral, ecology, ecologist, extinction, endangered, habitat, plastic waste, air quality, flooding`,
    {
      requests: 'environment, eco, eco friendly, save the planet, green energy, enviro',
      exceptions: 'campus climate, political climate, startup ecosystem, innovation ecosystem',
    },
  ),
  'earth science': defineField(
    'earth science, geology, geophysics, geoscience, geologist',
    'earthquake, volcano, seismic, tectonic, fossil record, mineral, san andreas',
  ),
  science: defineField('science, scientific, scientist', 'laboratory, experiment', {
    requests: 'sciencey',
    exceptions: 'political science, social science',
    includes: ['physics', 'chemistry', 'biology', 'astronomy', 'earth science', 'oceans'],
  }),
  STEM: { includes: ['science', 'technology', 'engineering', 'math'] },
  research: defineField(
    'undergraduate research, research opportunity, poster session, research fair',
    'research, join a lab',
    { conflicts: ['parties', 'music', 'sports'] },
  ),
};
