export { PetListScreen as default } from "@/screens/pet-list/pet-list-screen";
