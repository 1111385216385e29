/*
 * An invented life, a paragraph to each month from January. An area is its place on the wheel.
 *
 *   the eight scores | the month's line
 *   area | going well | want to change | feeling | body spot       (the first is also the focus)
 *   > the focus's step | how it went
 *   * a value | a moment when it showed
 *   - a note
 */

/** Settled, and a little flat. It comes both two years before the hard one and just after it. */
export const QUIET_YEAR = `
76589736 | Busy, but the evenings are mine again.
6 | Two Thursdays at the climbing wall. | Play the cello again, badly and often. | Restless | chest
> Restring it on Saturday | happened

66588756 | Dark mornings, and cello scales in the kitchen.
2 | The rent is never late. | Open the statements on the day they come. | Tense | stomach
> Read last month's, with tea | partly
* Curiosity | Asked the man in the music shop how a bow is rehaired, and stayed an hour.

67678755 | The first lunch outside.
7 | The kitchen feels like ours. | Be able to see the floor of the spare room. | Restless | head
> Take one bag to the charity shop | happened

57688766 | A cold that would not leave.
0 | I stayed in bed when I was ill. | Get outside before work. | Tired | chest
> Leave my shoes by the door | happened
- Things that help, in order: sleep, a walk, telling Sam, soup.

77687667 | Swifts are back, and so is my energy.
5 | I finished two books. | Read at night instead of scrolling. | Calm | none
> Charge the phone in the hall | notThisTime

86686687 | Long evenings, and most of them outdoors.
4 | Old friends stayed for a weekend. | Answer the three people I owe a reply. | Grateful | chest
> Write to Priya first | happened
* Rest | Lay on the grass for an hour and did not call it anything.

86598696 | Two weeks by the sea. We overspent and I would again.
2 | We agreed what the trip was worth. | Build the buffer back up. | Calm | none
> Set up a small standing order | partly

75587676 | Back at my desk, still thinking about the sea.
1 | My colleagues covered for me gladly. | Have one thing at work that is mine. | Restless | shoulders
> List what I would like to lead | partly

76687666 | A new-pencil sort of month.
6 | We saw a film on a Tuesday. | Keep one evening free of plans. | Hopeful | chest
> Cross out Thursdays | happened
* Honesty | Told Jo the deadline was not real, before it became a problem.

66677675 | Rain, soup and a leak over the stairs.
7 | The balcony tomatoes survived. | Get the roof mended before winter. | Tense | head
> Ring the landlord again | happened

56678667 | Dry at last, and sleepy.
0 | I cook most nights. | Stop skipping lunch. | Tired | stomach
> Make Monday's on Sunday | notThisTime
- Mum's bread: 500 g flour, less yeast than seems right, and a whole night in the fridge.

66589677 | Everyone round one table.
5 | I learned Mum's bread by heart. | Learn something that isn't for work. | Grateful | chest
> Look up evening classes | happened
`;

/** Work takes off, and starts to crowd out the rest. */
export const RISING_YEAR = `
66588767 | Spanish on Tuesdays. I am the worst in the class and I love it.
1 | I know my job inside out. | Ask for something bigger. | Hopeful | stomach
> Put half an hour in Jo's diary | happened

67588867 | I asked, and she said yes.
2 | The card is nearly paid off. | Clear it, and keep it clear. | Proud | chest
> Take it out of my phone | happened
* Courage | Asked to lead the migration, with my voice wobbling.

78687867 | The new project suits me.
6 | I laughed until it hurt at Dan's quiz. | Do something with my hands. | Calm | none
> Book the climbing taster | happened

78787878 | Blossom all down our street.
4 | A long call with my sister. | See Dad more than twice a year. | Grateful | throat
> Buy the train ticket | happened

88788878 | As good a month as I can remember.
6 | Climbing has become a habit. | Take Sam along. | Proud | chest
> Borrow a second pair of shoes | partly
- Dad showed me the allotment bed by bed. He has names for the apple trees.

88797777 | Five years together, and we still had plenty to say.
7 | We eat on the balcony every night. | Make a quiet corner to work in. | Calm | chest
> Move the desk to the window | happened
* Kindness | Sam forgot the booking. We had chips on the steps instead.

79787767 | Promoted. I celebrated by working late.
6 | One swim, at dawn. | Take a whole week off. | Restless | head
> Ask for the dates | notThisTime

69886657 | The summer went by outside the window.
4 | Priya keeps inviting me. | Say yes to the next one. | Restless | chest
> Reply tonight | partly

69877657 | More money than time.
5 | I can order a meal in Spanish. | Get back to class. | Tired | head
> Do one page of homework | partly
* Curiosity | Asked the new starter what looked strange to her. It was a long list.

58877657 | We shipped it. I slept for most of a weekend.
0 | I noticed how tired I am. | My back needs more than good intentions. | Tense | shoulders
> Book the physio | happened

68887667 | Slower, on purpose.
6 | I got the cello out, for the first time in a year. | Have a day with nothing in it. | Calm | none
> Keep the last Sunday empty | happened
- The physio says I hold my breath when I type.

78888677 | A good year. I would like the next one quieter.
3 | We cook together on Sundays. | Keep our Sundays when work picks up. | Grateful | chest
> Put them in both calendars | partly
`;

/** A hard spring, and the way back. */
export const HARD_YEAR = `
77887767 | A clean page, and a very full diary.
6 | We walked the old railway on New Year's Day. | Keep one evening a week free of work. | Hopeful | chest
> Leave the laptop at the office on Fridays | partly

67777656 | Two launches at once. I keep saying "after this".
3 | Sam leaves dinner in the oven for me. | Talk about more than logistics. | Tense | shoulders
1 | They trust me with more. | Hand one of the launches to someone. | Tense | head
> Book a table for the 20th | notThisTime

45765435 | Dad fell. Hospital, motorway, laptop, repeat.
0 | I am still standing. | Sleep more than five hours. | Heavy | chest
4 | My sister and I take turns without being asked. | Ask the doctors what I am afraid to ask. | Tense | throat
> No email from the ward | partly
- Ward 6, visiting from two. Bring his glasses, the radio and the seed catalogue.

44745434 | We have stopped talking, and I am too tired to mind.
3 | Neither of us has left the room for good. | Say how frightened I am, instead of "fine". | Heavy | chest
0 | I told the GP the truth. | Take the two weeks that she offered. | Tired | head
> Ask Sam for a walk, with no phones | happened
- A string went on the cello in the night. I know how it feels.
* Honesty | Sam asked if I was all right, and I said no.

44656435 | Two weeks off. I mostly slept and cried, and it helped.
1 | Nothing broke while I was away. | Go back on four days a week. | Tired | shoulders
3 | We walked for three hours and said all of it. | Listen before I fix. | Hopeful | throat
> Write down what I will ask for | happened
* Rest | Slept until ten on a Wednesday, and nobody minded.

55667546 | Dad is home, and bossing us about the beans.
0 | Sleep is steadier since the phone left the bedroom. | Move a little every day. | Hopeful | chest
> Walk to the lake on Friday | happened
* Courage | Asked for four days a week, and then kept quiet until Jo answered.

66568556 | Fridays at the allotment. Less money, more air.
3 | We argued and repaired it the same day. | Go away together, just us. | Hopeful | chest
> Find a cottage with no signal | happened
- Dad, on the beans: you can't pull them taller.

76588676 | Four days of rain in Wales, and we did not stop talking.
2 | We want less than I thought. | Make four days' pay add up. | Calm | stomach
> Go through the direct debits together | partly
* Kindness | Let myself off the unanswered messages from the spring.

77588666 | Ordinary, and I am so glad of it.
4 | Dad walked to the shop by himself. | Thank the friends who carried us. | Grateful | chest
> Pick a date for dinner | happened

77689767 | Nine people round a table for six.
5 | I know my early signs now. | Write down what the spring taught me. | Proud | chest
> One page, on Sunday | happened
* Belonging | Sent the invitations before the flat was tidy.

76698756 | A busy month, and this time I said so early.
6 | I still left at five, and passed a busker with a cello. | Do something that is only for fun. | Calm | shoulders
3 | We are closer than before it all happened. | Keep the Sunday walk, whatever the weather. | Grateful | chest
> Go back to the climbing wall | partly
- Early signs: skipping lunch, saying "fine", not hearing the radio.

77699767 | Dad carved. I would not have believed it in April.
5 | I ask for help sooner. | Pick up my Spanish where I dropped it. | Grateful | chest
> Book a Spanish class | happened
`;

/** The steps of each area's goal, in wheel order. */
export const GOAL_STEPS = [
  "Buy shoes that fit | Walk the route | Run to the bridge | Run 5 km | Run round the lake | Enter a race",
  "Ask Jo what is coming | Write a one-page plan | Choose the team | Show a first version | Ship it | Thank everyone",
  "Add up a month's spending | Open a savings account | Cancel what we don't use | Save one month | Save two | Save three",
  "Agree a weekend | Choose the sea or the hills | Book a room | Find a cat-sitter | Buy the tickets | Leave the laptop",
  "List who I miss | Tell one person | Learn one big dish | Invite the neighbours | Make it three in a row | Let someone else cook",
  "Find a class | Learn a hundred words | Watch a film with subtitles | Order a meal | Find someone to talk to | Last ten minutes",
  "Choose the five | Print the words | Learn the easy one | Learn two more | Learn the last two | Sing them to Sam",
  "Open every box | Sell the old bike | Shred the papers | Book the tip | Paint the walls | Put up a shelf",
];
