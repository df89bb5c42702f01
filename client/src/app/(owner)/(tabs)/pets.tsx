export { PetListScreen as default } from "@/screens/pets/list/pet-list-screen";
