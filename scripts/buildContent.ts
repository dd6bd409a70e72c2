import { buildContent } from './content/buildContent';
import { runCommand } from './runCommand';

runCommand(() => buildContent(process.cwd(), process.env.CONSTITUTION_SOURCE));
