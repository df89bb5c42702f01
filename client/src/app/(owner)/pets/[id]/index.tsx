export { PetProfileScreen as default } from "@/screens/pet-profile/pet-profile-screen";
