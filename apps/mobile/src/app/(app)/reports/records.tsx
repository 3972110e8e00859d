export { FigureScreen as default } from "@/features/reports/screens/figure-screen";
