import { defineField } from './academic-topics';
import type { TopicDefinitions } from './topic';

/** Careers, society, the humanities and communities. */
export const SOCIETY_TOPICS: TopicDefinitions = {
  'resume help': defineField('resume, cv, cover letter', 'linkedin'),
  'interview practice': defineField(
    'mock interview, interview prep, interviewing, case interview, technical interview',
    'interview question, behavioral interview, coding interview, whiteboard problem',
    { requests: 'interview' },
  ),
  networking: defineField(
    'networking',
    'alumni mixer, meet alumni, coffee chat, recruiter, career fair, industry mixer, employer',
    { requests: 'network, make connections' },
  ),
  careers: defineField(
    'career, job, internship, recruiting, recruiter, hiring, employer, employment, job search',
    'full time role, salary, headshot, job offer, professional development, new grad role',
    {
      requests:
        'intern, hired, get hired, job hunt, job hunting, unemployed, professional, employed',
      exceptions: 'his career, her career, their career, early career, steve jobs, year career',
      includes: ['resume help', 'interview practice', 'networking'],
    },
  ),
  startups: defineField(
    `startup, start up, entrepreneur, entrepreneurship, entrepreneurial, founder, cofounder,
      co founder, venture capital, vc`,
    `pitch night, pitch competition, pitch deck, venture, seed investor, seed round, seed funding,
      angel investor, demo day, incubator, y combinator, product market fit, term sheet`,
    {
      requests: 'start a company, starting a company, start a business, pitch, pitching, investor',
    },
  ),
  finance: defineField(
    'finance, financial, investing, investment, personal finance, fintech',
    `stock market, stocks, budgeting, taxes, credit score, credit card, banking, hedge fund,
      private equity, wall street, index fund, retirement, student loan, roth ira, trading`,
    { requests: 'money, invest, quant' },
  ),
  economics: defineField(
    'economics, econ, economy, economic, economist',
    'inflation, tariff, labor market, monetary, federal reserve, recession, gdp, interest rate, wage',
  ),
  consulting: defineField(
    'consulting, consultant',
    'case interview, mckinsey, bain, bcg, market sizing',
  ),
  business: defineField(
    'business, mba',
    'ceo, marketing, corporate, product management, supply chain, chief executive',
    { includes: ['startups', 'finance', 'consulting'] },
  ),
  law: defineField(
    'law, legal, lawyer, attorney',
    `supreme court, constitution, constitutional, copyright, patent, litigation, first amendment,
      moot court, antitrust, fair use, criminal justice, lsat, judicial, free speech, mock trial`,
    { requests: 'prelaw, pre law', exceptions: 'scaling law, moores law, power law, laws of' },
  ),
  'international affairs': defineField(
    'international relations, foreign policy, geopolitics, diplomacy, international affairs',
    `ambassador, diplomat, nato, united nations, national security, ukraine, middle east, treaty,
      sanctions, geopolitical, humanitarian, cold war, arms control, foreign affairs`,
    { requests: 'world affairs, global affairs, ir, world politics' },
  ),
  politics: defineField(
    'politics, political, government, public policy, poli sci, polisci, political science',
    `policy, election, democracy, democratic, voting, voter, congress, senator, us senate, ballot,
      legislation, presidential, polarization, partisan, white house, governor, mayor, civic`,
    {
      requests: 'policy, current events, current affairs',
      exceptions:
        'privacy policy, cancellation policy, refund policy, bag policy, student government',
      includes: ['international affairs'],
    },
  ),
  'social justice': defineField(
    'social justice, activism, activist, civil rights, human rights, advocacy',
    'racism, racial justice, inequality, protest, incarceration, discrimination, homelessness',
  ),
  history: defineField(
    'history, historical, historian',
    `ancient, medieval, empire, archaeology, archaeologist, world war, civil war, cold war, dynasty,
      colonial, renaissance, roman, antiquity, nineteenth century, 19th century, 18th century`,
  ),
  ethics: defineField('ethics, ethical, moral, morality, ethicist', 'bioethics, fairness'),
  philosophy: defineField(
    'philosophy, philosopher, philosophical',
    'free will, metaphysics, epistemology, plato, aristotle, kant, stoic, stoicism, consciousness',
    { includes: ['ethics'] },
  ),
  humanities: defineField('humanities', 'classics, anthropology, linguistics', {
    includes: ['history', 'philosophy', 'books'],
  }),
  education: defineField('education, pedagogy, edtech', 'teacher, classroom, k-12, schools'),
  journalism: defineField(
    'journalism, journalist',
    'reporter, newsroom, misinformation, newspaper, press freedom, correspondent',
    { requests: 'media, news' },
  ),
  'public speaking': defineField('public speaking, toastmasters', 'presentation skills, oratory'),
  'study abroad': defineField(
    'study abroad, studying abroad, overseas studies, bosp',
    'abroad, overseas, exchange program',
    {
      requests: 'abroad',
    },
  ),
  fellowships: defineField('fellowship, scholarship', 'fulbright, rhodes, financial aid, grant', {
    requests: 'funding',
  }),
  'grad school': defineField(
    'grad school, graduate school, phd application, graduate admission',
    'coterm, gre, phd program, statement of purpose',
  ),
  languages: {
    names: 'language exchange, language table, conversation table, language practice',
    requests: 'language, foreign language',
    clues: `conversation hour, conversation group, practice your, native speaker, sign language,
      language cafe, conversation circle, linguistics`,
  },
  Spanish: { names: 'spanish, espanol', clues: 'charla, tertulia' },
  China: { names: 'chinese, mandarin, china, cantonese' },
  Japan: { names: 'japanese, japan' },
  Korea: { names: 'korean, korea' },
  French: {
    names: 'french, france, francais, francophone',
    exceptions: 'french toast, french fries',
  },
  'South Asian culture': {
    names: 'south asian, indian, india, desi',
    clues: 'diwali, holi, bollywood',
  },
  'Latino culture': { names: 'latino, latina, latinx, latine, hispanic, latin american, chicano' },
  'Black culture': { names: 'african american, black history, black student, black community' },
  'Indigenous culture': { names: 'indigenous, native american', clues: 'powwow, tribal, ohlone' },
  'Lunar New Year': { names: 'lunar new year, chinese new year, lny, tet, spring festival' },
  'cultural events': {
    names: 'cultural, multicultural, culture night, culture show, heritage',
    requests: 'culture',
    clues: 'diwali, holi, nowruz, lunar new year, powwow, luau, dia de los muertos, eid, taiko',
  },
  'LGBTQ+ events': {
    names: 'lgbtq, lgbt, lgbtqia, queer, gay, lesbian, transgender, nonbinary',
    requests: 'pride, trans',
    clues: 'pride month, pride week, drag show, trans, bisexual',
  },
  'Jewish life': { names: 'jewish, judaism, hillel', clues: 'shabbat, torah, passover, hanukkah' },
  'Muslim life': { names: 'muslim, islam, islamic', clues: 'jummah, jumuah, iftar, ramadan, eid' },
  'Christian life': {
    names: 'christian, christianity',
    requests: 'church',
    clues: 'bible, catholic, eucharist, sunday mass, compline, vespers, worship, ecumenical',
  },
  'worship services': {
    names: 'worship, religious service, church service, prayer',
    requests: 'pray, mass',
    clues:
      'eucharist, catholic mass, sunday mass, compline, vespers, sermon, shabbat, jummah, puja',
    excludedVibes: ['talk'],
  },
  religion: {
    names: 'religion, religious, faith, spiritual, spirituality, interfaith',

    clues: 'buddhist, hindu, sikh, chaplain, sermon, theology, puja',
    includes: ['Jewish life', 'Muslim life', 'Christian life', 'worship services'],
  },
};
