// The command line. A command's code is loaded only when it runs, so each starts quickly.
import { Refusal } from '@aqb/domain';

interface Command {
  usage: string;
  summary: string;
  run(args: string[]): Promise<void>;
}

const COMMANDS: Record<string, Command> = {
  serve: {
    usage: '[serve]',
    summary: 'Serve the app and its API',
    run: async () => (await import('./commands/serve')).serve(),
  },
  convert: {
    usage: 'convert FILE... [OPTIONS]',
    summary: 'Print the questions that a file holds, and its problems',
    run: async (args) => (await import('./commands/convert')).convert(args),
  },
  'check-model': {
    usage: 'check-model',
    summary: 'Try the configured model on cases with known answers',
    run: async () => (await import('./commands/check-model')).checkModel(),
  },
  feedback: {
    usage: 'feedback',
    summary: "List learners' feedback",
    run: async (args) => (await import('./commands/operate')).operate('feedback', args),
  },
  grant: {
    usage: 'grant EMAIL CREDITS',
    summary: 'Add credits to an account',
    run: async (args) => (await import('./commands/operate')).operate('grant', args),
  },
  'reset-password': {
    usage: 'reset-password EMAIL',
    summary: 'Give an account a new password and sign it out everywhere',
    run: async (args) => (await import('./commands/operate')).operate('reset-password', args),
  },
};

const HELP = Object.values(COMMANDS)
  .map(({ usage, summary }) => `  ai-question-bank ${usage.padEnd(28)} ${summary}`)
  .join('\n');

const [name = 'serve', ...args] = process.argv.slice(2);
const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;

try {
  if (command) await command.run(args);
  else if (['help', '--help', '-h'].includes(name)) console.log(`Usage:\n${HELP}`);
  else throw new Refusal(`There is no command "${name}". Usage:\n${HELP}`);
} catch (error) {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
}
