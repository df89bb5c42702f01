export { AddPetScreen as default } from "@/screens/pet-form/pet-form-screens";
