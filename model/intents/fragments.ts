import {PLACEHOLDERS} from '../../src/services/assistant/intents';

const {period, category, party, account} = PLACEHOLDERS;

/** Templates refer to these as <name>. In both, (a|b) is a choice, and an option may be empty. */
export const FRAGMENTS: Record<string, string> = {
  period,
  category,
  party,
  account,
  opening:
    '(|||||||please|hi|hey|ok|so|quick question|can you tell me|could you tell me|tell me|i want to know|i would like to know|do you know|remind me|i need to know|can you check|just wondering|let me know|work out)',
  closing: '(||||||||please|thanks|in total|altogether|roughly|exactly|overall|again)',
  when: '(|<period>|<period>|<period>|in <period>|for <period>|during <period>|over <period>)',
  we: '(i|i|i|we|we|the business)',
  our: '(my|my|our|the)',
  us: '(me|us)',
  what: '(what is|what was|what were|what are|show|show me|give me|list|get me|find|pull up|)',
  howMuch: '(how much|how much|how much money|what|what amount)',
  spent:
    '(spend|spent|pay|paid|pay out|paid out|shell out|fork out|lay out|splash out|blow|spending|paying)',
  earned:
    '(earn|earned|receive|received|bring in|brought in|take in|take|took|sell|sold|invoice|invoiced|bill|billed|get paid|collect|turn over)',
  costs:
    '(spending|spend|expenses|costs|outgoings|expenditure|overheads|purchases|bills|money out|outlay)',
  sales: '(income|revenue|sales|turnover|takings|earnings|money in|receipts)',
  gain: '(profit|profit|net profit|net income|bottom line|profits|loss|surplus|margin)',
  measure:
    '(<costs>|<costs>|<sales>|<gain>|<category>|<category> <costs>|<costs> on <category>|<costs> at <party>)',
  target:
    '(||on <category>|on <category>|for <category>|at <party>|with <party>|to <party>|on <party>|from <account>)',
  top: '(top|top|biggest|largest|main|highest|best|leading|major)',
  group:
    '(categories|expense categories|spending categories|suppliers|merchants|vendors|payees|shops|customers|clients)',
  member: '(category|supplier|merchant|vendor|payee|shop|customer|client)',
  entry: '(transaction|payment|purchase|expense|deposit|sale|charge|bill|invoice)',
  entries: '(transactions|payments|purchases|expenses|deposits|sales|charges|bills|invoices)',
  unit: '(month|month|week|day|quarter|year)',
  vat: '(vat|vat|vat|tax|sales tax|gst|hst)',
  rose: '(go up|gone up|rise|risen|increase|increased|jump|grow|spike|go down|fall|fallen|drop|dropped|decrease|dip|change|changed)',
  higher:
    '(higher|lower|so high|so low|up|down|more expensive|cheaper|bigger|smaller|worse|better|different)',
  late: '(late|overdue|past due|behind|in arrears)',
  thing:
    '(<category>|my laptop|lunch|a new van|my home office|mileage|clothes|a gift|my phone|this|client dinners)',
};
