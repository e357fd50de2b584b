import type { Category } from './category';

// Each list is comma-separated, in lower case and without apostrophes. Regular inflections are
// generated, so only irregular forms are listed.

/** Verbs and verb phrases: what the user intends to do. */
export const ACTION_KEYWORDS: Record<Category, string> = {
  communication: `announce, answer, apologise, apologize, ask, break the news, break up, bring up,
    call, catch up, chat, communicate, complain, confess, confront, consult, contact, convince,
    discuss, dm, e mail, email, explain, follow up, inform, interview, introduce, invite, meet, met,
    mention, message, negotiate, network, persuade, phone, pitch, post, present, publish, reach out,
    reconcile, reply, request, respond, said, say, send, sent, speak, spoke, talk, teach, tell,
    text, told, write, wrote`,
  planning: `arrange, brainstorm, budget, compare, design, draft, estimate, figure out, forecast,
    learn, map out, organise, organize, outline, plan, prep, prepare, prioritise, prioritize,
    research, reschedule, revise, schedule, strategise, strategize, study`,
  rest: `chill, disconnect, lie down, nap, recharge, recover, recuperate, relax, rest, sleep, slept,
    slow down, switch off, take a break, take it easy, unplug, unwind, wind down`,
  reflection: `contemplate, forgive, grieve, introspect, journal, let go, look back, meditate, mull,
    ponder, pray, reassess, reconsider, reflect, rethink, review, take stock, think it over,
    think over, think things over, think through, write in my diary, write in my journal`,
  commitment: `accept, adopt, agree, apply, book a, book the, bought, buy, close the deal, commit,
    confirm, enrol, enroll, finalise, finalize, get engaged, hire, invest, join, launch, marry,
    move house, move in, pay, promise, propose, purchase, register, relocate, renew, resign,
    say yes, sell, sign, sold, submit`,
  restraint: `abstain, avoid, calm down, cool off, cut back, cut down, cut out, decline, delay,
    fasting, give up, held back, held off, hold back, hold my tongue, hold off, keep quiet, limit,
    pause, postpone, put off, quit, refrain, refuse, resist, restrain, save money, say no,
    spend less, stay quiet, stay silent, step back, stop, wait, walk away`,
};

/** Nouns and weak verbs: what the text is about. They apply only when no action matches. */
export const TOPIC_KEYWORDS: Record<Category, string> = {
  communication: `apology, argument, boss, client, colleague, communication, conversation, debate,
    discussion, feedback, letter, mail, manager, negotiation, presentation, promotion, raise,
    salary, speech, whatsapp`,
  planning: `agenda, calendar, exam, finance, goal, idea, itinerary, milestone, option, preparation,
    priority, project, roadmap, strategy, tax, timeline, to do list, travel, trip`,
  rest: `bath, bed, bedtime, break, burnout, day off, days off, downtime, exhausted, holiday,
    massage, recovery, relaxation, self care, spa, time off, tired, vacation, walk, yoga`,
  reflection: `diary, feeling, gratitude, grief, introspection, mantra, meditation, mindfulness,
    pooja, prayer, puja, purpose, reflection, retreat, retrospective, solitude, temple, therapy,
    think about`,
  commitment: `agreement, application, commitment, contract, deal, decide, decision, deposit,
    engagement, investment, lease, loan, marriage, mortgage, new business, new job, offer,
    partnership, proposal, signature, vow, wedding`,
  restraint: `alcohol, anger, boundary, craving, detox, diet, discipline, habit, impulse, overspend,
    patience, restraint, self control, smoking, sober, temper, temptation, urge, vrat, willpower`,
};

/** Phrases that contain a keyword without its meaning. */
export const IGNORED_PHRASES = /\b(can(no)?t wait|plan(s|ned|ning)? (on|to)|rest of)\b/g;
