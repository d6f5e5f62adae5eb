import { profileSchema } from '@emmaus/contracts/profile';
import { emailSchema } from '@emmaus/contracts/signIn';
import { z } from 'zod';

import { connectProject } from './connectProject';
import { CommandError, runCommand } from './runCommand';

const argumentsSchema = z.tuple([emailSchema, profileSchema.shape.role]);

runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!parsedArguments) throw new CommandError('Usage: npm run role:set -- <email> editor|member');
  const [email, role] = parsedArguments;

  const { projectId, auth, firestore } = connectProject();
  const [authUser] = (await auth.getUsers([{ email }])).users;
  // A client can put any unverified address on its own Auth user.
  const profile = authUser?.emailVerified
    ? await firestore.collection('users').doc(authUser.uid).get()
    : null;
  if (!profile?.exists) {
    throw new CommandError(
      `${email} has no profile in ${projectId}. They must sign in and finish profile setup first.`,
    );
  }
  await profile.ref.update({ role });
  console.log(`${email} now has the role ${role} in ${projectId}.`);
});
