import { emailField } from "@senior-pet-care/core";
import { addVet, listVets, newVetSchema, withdrawVet } from "../account/vets";
import { checked, type Command } from "./command";
import { withContext } from "./database";

export const VET_COMMANDS: Command[] = [
  {
    name: "vets add",
    operands: ["<e-mail>"],
    options: { name: "--name <display name>", licence: "--licence <number>", region: "--region <region>" },
    async run({ operands: [email], options: { name = "", licence = "", region = "" }, env }) {
      const vet = checked(newVetSchema, { email, displayName: name, licenceNumber: licence, licenceRegion: region });
      await withContext(env, (context) => addVet(context, vet));
      return `${vet.displayName} can sign in as ${vet.email}.`;
    },
  },
  {
    name: "vets list",
    async run({ env }) {
      const vets = await withContext(env, listVets);
      return vets.length > 0 ? console.table(vets) : "There are no vets yet.";
    },
  },
  {
    name: "vets withdraw",
    operands: ["<e-mail>"],
    async run({ operands: [address], env }) {
      const email = checked(emailField, address);
      await withContext(env, (context) => withdrawVet(context, email));
      return `${email} is withdrawn, and can no longer take consultations.`;
    },
  },
];
