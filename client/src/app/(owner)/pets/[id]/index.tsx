export { PetProfileScreen as default } from "@/screens/pets/profile/pet-profile-screen";
