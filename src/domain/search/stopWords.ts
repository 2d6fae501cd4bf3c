/** English function words, and the fragments that an apostrophe leaves behind. */
export const stopWords: ReadonlySet<string> = new Set(
  `a about after again all also am an and any are as at be because been before being between both but by can could d did
  didn do does doesn doing don during each for from had has have having he her here hers him his how i if in into is isn
  it its itself just ll m many me more most much my no nor not of off on once only or other our out own re s same she
  should so some such t than that the their them then there these they this those through to too until up ve very was we
  were what when where which while who whom whose why will with would you your`.split(/\s+/),
);
