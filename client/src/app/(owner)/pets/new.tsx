export { AddPetScreen as default } from "@/screens/pets/form/pet-form-screens";
