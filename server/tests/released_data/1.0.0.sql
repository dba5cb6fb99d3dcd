-- The development seed as release 1.0.0 stored it, at revision 0011. Never edit this file.
SET session_replication_role = replica;
DELETE FROM guides;
INSERT INTO public.ledger_accounts (id, kind, balance, per_tx_limit, daily_limit, monthly_limit, is_locked) OVERRIDING SYSTEM VALUE VALUES
	(6, 'pharmacy', 0, NULL, NULL, NULL, false),
	(9, 'pharmacy', 0, NULL, NULL, NULL, false),
	(12, 'card', 0, 5000000, 10000000, NULL, false),
	(7, 'pharmacy', 0, NULL, NULL, NULL, false),
	(2, 'wallet', 8713000, 10000000, 20000000, 100000000, false),
	(3, 'wallet', 1500000, 10000000, 20000000, 100000000, false),
	(4, 'wallet', 1000000, 10000000, 20000000, 100000000, false),
	(13, 'pharmacy', 0, NULL, NULL, NULL, false),
	(14, 'pharmacy', 0, NULL, NULL, NULL, false),
	(15, 'pharmacy', 0, NULL, NULL, NULL, false),
	(16, 'pharmacy', 0, NULL, NULL, NULL, false),
	(17, 'pharmacy', 0, NULL, NULL, NULL, false),
	(18, 'pharmacy', 0, NULL, NULL, NULL, false),
	(19, 'pharmacy', 0, NULL, NULL, NULL, false),
	(20, 'pharmacy', 0, NULL, NULL, NULL, false),
	(21, 'pharmacy', 0, NULL, NULL, NULL, false),
	(22, 'pharmacy', 0, NULL, NULL, NULL, false),
	(23, 'pharmacy', 0, NULL, NULL, NULL, false),
	(24, 'pharmacy', 0, NULL, NULL, NULL, false),
	(25, 'pharmacy', 0, NULL, NULL, NULL, false),
	(26, 'pharmacy', 0, NULL, NULL, NULL, false),
	(27, 'pharmacy', 0, NULL, NULL, NULL, false),
	(28, 'pharmacy', 0, NULL, NULL, NULL, false),
	(29, 'pharmacy', 0, NULL, NULL, NULL, false),
	(30, 'pharmacy', 0, NULL, NULL, NULL, false),
	(31, 'pharmacy', 0, NULL, NULL, NULL, false),
	(32, 'pharmacy', 0, NULL, NULL, NULL, false),
	(33, 'pharmacy', 0, NULL, NULL, NULL, false),
	(34, 'pharmacy', 0, NULL, NULL, NULL, false),
	(35, 'pharmacy', 0, NULL, NULL, NULL, false),
	(36, 'pharmacy', 0, NULL, NULL, NULL, false),
	(37, 'pharmacy', 0, NULL, NULL, NULL, false),
	(38, 'pharmacy', 0, NULL, NULL, NULL, false),
	(39, 'pharmacy', 0, NULL, NULL, NULL, false),
	(40, 'pharmacy', 0, NULL, NULL, NULL, false),
	(41, 'pharmacy', 0, NULL, NULL, NULL, false),
	(42, 'pharmacy', 0, NULL, NULL, NULL, false),
	(43, 'pharmacy', 0, NULL, NULL, NULL, false),
	(44, 'pharmacy', 0, NULL, NULL, NULL, false),
	(45, 'pharmacy', 0, NULL, NULL, NULL, false),
	(46, 'pharmacy', 0, NULL, NULL, NULL, false),
	(47, 'pharmacy', 0, NULL, NULL, NULL, false),
	(48, 'pharmacy', 0, NULL, NULL, NULL, false),
	(49, 'pharmacy', 0, NULL, NULL, NULL, false),
	(50, 'pharmacy', 0, NULL, NULL, NULL, false),
	(51, 'pharmacy', 0, NULL, NULL, NULL, false),
	(52, 'pharmacy', 0, NULL, NULL, NULL, false),
	(53, 'pharmacy', 0, NULL, NULL, NULL, false),
	(54, 'pharmacy', 0, NULL, NULL, NULL, false),
	(55, 'pharmacy', 0, NULL, NULL, NULL, false),
	(56, 'pharmacy', 0, NULL, NULL, NULL, false),
	(57, 'pharmacy', 0, NULL, NULL, NULL, false),
	(58, 'pharmacy', 0, NULL, NULL, NULL, false),
	(59, 'pharmacy', 0, NULL, NULL, NULL, false),
	(60, 'pharmacy', 0, NULL, NULL, NULL, false),
	(61, 'pharmacy', 0, NULL, NULL, NULL, false),
	(62, 'pharmacy', 0, NULL, NULL, NULL, false),
	(63, 'pharmacy', 0, NULL, NULL, NULL, false),
	(64, 'pharmacy', 0, NULL, NULL, NULL, false),
	(65, 'pharmacy', 0, NULL, NULL, NULL, false),
	(66, 'pharmacy', 0, NULL, NULL, NULL, false),
	(67, 'pharmacy', 0, NULL, NULL, NULL, false),
	(68, 'pharmacy', 0, NULL, NULL, NULL, false),
	(69, 'pharmacy', 0, NULL, NULL, NULL, false),
	(70, 'pharmacy', 0, NULL, NULL, NULL, false),
	(71, 'pharmacy', 0, NULL, NULL, NULL, false),
	(73, 'wallet', 0, 10000000, 20000000, 100000000, false),
	(11, 'card', 400000, 5000000, 10000000, NULL, false),
	(10, 'card', 482000, 5000000, 10000000, NULL, false),
	(8, 'pharmacy', 0, NULL, NULL, NULL, false),
	(74, 'wallet', 0, 10000000, 20000000, 100000000, false),
	(1, 'wallet', 4485500, 10000000, 20000000, 100000000, false),
	(72, 'wallet', 0, 10000000, 20000000, 100000000, false),
	(5, 'pharmacy', 2110500, NULL, NULL, NULL, false),
	(75, 'wallet', 0, 10000000, 20000000, 100000000, false);

INSERT INTO public.transactions (id, reference, type, status, amount, note, initiator_account_id, source, source_account_id, source_ref, source_name, source_detail, dest_type, dest_account_id, dest_ref, dest_name, dest_detail, dest_bank_bin, pharmacy_id, gateway_ref, failure_reason, expires_at, created_at) VALUES
	('6b8b624f-e74a-4163-9bd1-070299916933', 'KYHW-GNT4', 'topup', 'success', 3000000, '', NULL, 'bankTransfer', NULL, 'FT802AD4544CDD', 'CONG TY MEDIVI', NULL, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-26 02:02:00+00'),
	('bf813470-51fe-4ad7-a20d-39988b2d8be0', 'YCBM-6X0C', 'topup', 'success', 12000000, '', NULL, 'bankTransfer', NULL, 'FT0A901D51C0E6', 'CONG TY MEDIVI', NULL, 'wallet', 2, '6961610430', 'Trần Minh Quân', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-26 03:15:00+00'),
	('a8866dfe-47ed-45ea-9ef1-c4e24ddcb872', 'YQ9F-3C2H', 'topup', 'success', 1500000, '', NULL, 'bankTransfer', NULL, 'FTBA74A6ED9BDE', 'CONG TY MEDIVI', NULL, 'wallet', 3, '6375550933', 'Lê Hồng Phúc', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-26 04:30:00+00'),
	('11dedf3c-abaa-4dd5-ba67-6821eda00e4c', 'ZJEC-M0KC', 'topup', 'success', 1000000, '', NULL, 'bankTransfer', NULL, 'FT958EDB647473', 'CONG TY MEDIVI', NULL, 'wallet', 4, '6972363169', 'Phạm Thu Trang', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-26 07:05:00+00'),
	('eda47af3-da56-4d4d-b729-55722070261e', 'TJCA-KVBA', 'pay', 'success', 245000, 'Thuốc huyết áp', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2026-11-28 01:20:00.073984+00'),
	('6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', '4DZD-SFV3', 'pay', 'success', 128000, '', 1, 'card', 10, '8401000000000317', 'NG*** HƯỜNG', '•••• 0317', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2026-12-15 01:05:00.087122+00'),
	('91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', '8AMT-HE1W', 'payout', 'success', 245000, 'Medivi 10000008 20261128', NULL, 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', NULL, 'bankAccount', NULL, '0011002345678', 'NHA THUOC HONG PHUC', 'Vietcombank •••• 5678', '970436', '4de8580a-0d97-48f1-b263-9fea9627ba62', 'FT6643C832761A', NULL, '2026-11-28 17:27:00.024331+00', '2026-11-28 17:20:00.026632+00'),
	('9164270b-82ed-4a62-ab8b-bf2330bce422', '3D7T-8RY1', 'cardLoad', 'success', 500000, '', 1, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, 'card', 10, '8401000000000317', 'Nguyễn Thị Hường', '•••• 0317', NULL, NULL, NULL, NULL, NULL, '2026-11-30 02:15:00.087318+00'),
	('44d218a8-1b7b-446a-a036-7f1c1da79a0c', 'HSM2-S5PY', 'pay', 'success', 58000, '', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', '118 Lê Duẩn, Cửa Nam, Hà Nội', NULL, '8a664770-6070-42f4-8654-8724ae9d0f38', NULL, NULL, NULL, '2026-12-02 09:45:00.061218+00'),
	('56ce27e1-6dbc-4b84-a092-16e1bde24a6c', '7F7B-GNDW', 'payout', 'success', 58000, 'Medivi 10000024 20261202', NULL, 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', NULL, 'bankAccount', NULL, '0451000778899', 'NHA THUOC TAM DUC', 'Vietcombank •••• 8899', '970436', '8a664770-6070-42f4-8654-8724ae9d0f38', 'FTCC1C15BC501C', NULL, '2026-12-02 17:27:00.017528+00', '2026-12-02 17:20:00.019795+00'),
	('4313d339-a35c-4a20-9df9-72e80e002298', 'N8HZ-RK2W', 'pay', 'success', 132000, 'Vitamin D', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 8, '10000032', 'Nhà thuốc Số 9', '9 Lò Đúc, Hai Bà Trưng, Hà Nội', NULL, 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', NULL, NULL, NULL, '2026-12-06 02:31:00.063947+00'),
	('b2768a68-6166-4f22-8d8c-dec67b86633f', 'Z7YF-JVMZ', 'pay', 'success', 368000, '', 1, 'bankCard', NULL, '9704 •••• •••• 0018', 'NG*** HƯỜNG', '•••• 0018', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', 'CF3E67C86017', NULL, '2026-12-19 03:03:00+00', '2026-12-19 02:48:00.001072+00'),
	('62c45163-6b6d-41fd-b09b-41b196c1fdb8', 'E2KW-0QWQ', 'payout', 'success', 132000, 'Medivi 10000032 20261206', NULL, 'pharmacy', 8, '10000032', 'Nhà thuốc Số 9', NULL, 'bankAccount', NULL, '0021000556677', 'NHA THUOC SO 9', 'Vietcombank •••• 6677', '970436', 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', 'FTA922BC95303D', NULL, '2026-12-06 17:27:00.009901+00', '2026-12-06 17:20:00.011237+00'),
	('855cf056-d934-4c5e-91aa-1ba7ad963398', 'SH6D-20HE', 'pay', 'success', 96000, '', 2, 'wallet', 2, '6961610430', 'TR*** QUÂN', '•••• 0430', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2026-12-08 11:12:00.075584+00'),
	('44a3b6dc-565e-4745-a682-870c7f335dac', 'NEP8-3G97', 'payout', 'success', 128000, 'Medivi 10000008 20261215', NULL, 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', NULL, 'bankAccount', NULL, '0011002345678', 'NHA THUOC HONG PHUC', 'Vietcombank •••• 5678', '970436', '4de8580a-0d97-48f1-b263-9fea9627ba62', 'FT8E7D2DAB5544', NULL, '2026-12-15 17:27:00.016744+00', '2026-12-15 17:20:00.018756+00'),
	('6aa9f248-690d-4eef-90b5-28db0147d201', 'CBC0-44ZY', 'payout', 'success', 96000, 'Medivi 10000008 20261208', NULL, 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', NULL, 'bankAccount', NULL, '0011002345678', 'NHA THUOC HONG PHUC', 'Vietcombank •••• 5678', '970436', '4de8580a-0d97-48f1-b263-9fea9627ba62', 'FTA46C6123A624', NULL, '2026-12-08 17:27:00.011493+00', '2026-12-08 17:20:00.013394+00'),
	('9a980764-580a-4641-a4cb-5b8c2cc6e27b', 'FETB-RAAX', 'transfer', 'success', 1500000, 'Con gửi mẹ tiền thuốc', 2, 'wallet', 2, '6961610430', 'Trần Minh Quân', NULL, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, NULL, NULL, NULL, NULL, NULL, '2026-12-10 12:20:00.076428+00'),
	('cabb9c88-208c-4f7d-b790-3343c95710e0', 'HWZ5-QNW6', 'cardLoad', 'success', 200000, '', 2, 'wallet', 2, '6961610430', 'Trần Minh Quân', NULL, 'card', 11, '8401000000001125', 'Trần Minh Quân', '•••• 1125', NULL, NULL, NULL, NULL, NULL, '2026-12-11 03:40:00.085276+00'),
	('aac1df19-74a7-49a0-a5f4-e59637bdbc19', 'BVEB-CSQM', 'pay', 'success', 310500, 'Thuốc tiểu đường', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2026-12-13 00:55:00.069823+00'),
	('878221be-eef9-41c4-85ae-d30b089b2a9f', 'B4RE-F65P', 'transfer', 'success', 300000, 'Mừng thọ bác Tư', 1, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, 'bankCard', NULL, '•••• 7750', 'LE THI LAN', 'Agribank •••• 7750', '970405', NULL, 'FT174A26587487', NULL, '2026-12-19 02:55:00.084852+00', '2026-12-19 02:48:00.086641+00'),
	('019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', 'XG3M-3RKD', 'payout', 'success', 310500, 'Medivi 10000008 20261213', NULL, 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', NULL, 'bankAccount', NULL, '0011002345678', 'NHA THUOC HONG PHUC', 'Vietcombank •••• 5678', '970436', '4de8580a-0d97-48f1-b263-9fea9627ba62', 'FT30F0F90D9D9D', NULL, '2026-12-13 17:27:00.010369+00', '2026-12-13 17:20:00.015736+00'),
	('a549a163-ccda-4172-8890-ee82e0219ac8', 'A5VR-ZWXJ', 'pay', 'success', 41000, '', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', '118 Lê Duẩn, Cửa Nam, Hà Nội', NULL, '8a664770-6070-42f4-8654-8724ae9d0f38', NULL, NULL, NULL, '2026-12-17 08:08:00.058444+00'),
	('f80476c7-579c-4919-aac2-7dc67e3eb3e4', 'EHFM-T741', 'payout', 'success', 41000, 'Medivi 10000024 20261217', NULL, 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', NULL, 'bankAccount', NULL, '0451000778899', 'NHA THUOC TAM DUC', 'Vietcombank •••• 8899', '970436', '8a664770-6070-42f4-8654-8724ae9d0f38', 'FT19BF17FCCE82', NULL, '2026-12-17 17:27:00.009917+00', '2026-12-17 17:20:00.011564+00'),
	('485435be-d372-4ba3-b668-a81cb38a5e5c', '3G9E-YK0J', 'pay', 'success', 420000, 'Que thử đường huyết', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 8, '10000032', 'Nhà thuốc Số 9', '9 Lò Đúc, Hai Bà Trưng, Hà Nội', NULL, 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', NULL, NULL, NULL, '2026-12-22 03:26:00.037154+00'),
	('b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', 'VRYT-AXQQ', 'payout', 'success', 368000, 'Medivi 10000008 20261219', NULL, 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', NULL, 'bankAccount', NULL, '0011002345678', 'NHA THUOC HONG PHUC', 'Vietcombank •••• 5678', '970436', '4de8580a-0d97-48f1-b263-9fea9627ba62', 'FT17ACDB6D58D4', NULL, '2026-12-19 17:27:00.006854+00', '2026-12-19 17:20:00.008104+00'),
	('a16af4fa-96cb-4d28-99e8-91d18831f7de', 'VFSH-SMFJ', 'topup', 'success', 2000000, '', NULL, 'bankTransfer', NULL, 'FTD713F38C68A2', 'CONG TY MEDIVI', NULL, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, NULL, NULL, NULL, NULL, NULL, '2026-12-21 01:41:00+00'),
	('6c0e3683-e187-40fe-a52a-3b90a501e7a2', '176J-4Y3Q', 'payout', 'success', 420000, 'Medivi 10000032 20261222', NULL, 'pharmacy', 8, '10000032', 'Nhà thuốc Số 9', NULL, 'bankAccount', NULL, '0021000556677', 'NHA THUOC SO 9', 'Vietcombank •••• 6677', '970436', 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', 'FT673D142336DD', NULL, '2026-12-22 17:27:00.005835+00', '2026-12-22 17:20:00.006826+00'),
	('fb7d36d7-a41e-488c-a3f2-f14ab86fd762', 'FK1V-8DE1', 'cardToWallet', 'success', 50000, '', 1, 'card', 10, '8401000000000317', 'Nguyễn Thị Hường', '•••• 0317', 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, NULL, NULL, NULL, NULL, NULL, '2026-12-24 09:22:00.104676+00'),
	('e977d5d2-70d3-427e-85bf-8fb18ddfdb75', '9636-JEK8', 'pay', 'success', 175000, '', 2, 'wallet', 2, '6961610430', 'TR*** QUÂN', '•••• 0430', 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', '118 Lê Duẩn, Cửa Nam, Hà Nội', NULL, '8a664770-6070-42f4-8654-8724ae9d0f38', NULL, NULL, NULL, '2026-12-26 12:40:00.038184+00'),
	('a58410b2-88d6-4a18-8e81-57faf080f2e2', 'BSYX-WG27', 'payout', 'success', 175000, 'Medivi 10000024 20261226', NULL, 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', NULL, 'bankAccount', NULL, '0451000778899', 'NHA THUOC TAM DUC', 'Vietcombank •••• 8899', '970436', '8a664770-6070-42f4-8654-8724ae9d0f38', 'FT5AC8C72E1E1A', NULL, '2026-12-26 17:27:00.006618+00', '2026-12-26 17:20:00.007557+00'),
	('ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', 'CG1Z-01JC', 'pay', 'success', 245000, 'Thuốc huyết áp', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2026-12-28 01:14:00.036926+00'),
	('1bf19dde-cafd-4803-bc81-76166f12a492', '50KN-1ECW', 'pay', 'success', 520000, '', 2, 'bankCard', NULL, '9704 •••• •••• 0026', 'TR*** QUÂN', '•••• 0026', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', '9D2B3CDF3264', NULL, '2027-01-04 11:49:00+00', '2027-01-04 11:34:00.000975+00'),
	('ec26c612-96eb-4dd7-bb20-7a205e9e83da', 'MHQJ-GZPV', 'payout', 'success', 245000, 'Medivi 10000008 20261228', NULL, 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', NULL, 'bankAccount', NULL, '0011002345678', 'NHA THUOC HONG PHUC', 'Vietcombank •••• 5678', '970436', '4de8580a-0d97-48f1-b263-9fea9627ba62', 'FT57D1D815F6D9', NULL, '2026-12-28 17:27:00.006212+00', '2026-12-28 17:20:00.007196+00'),
	('39e1cb1d-d52a-4a8e-ba29-f558b9a45066', '0R25-9X71', 'pay', 'success', 86000, '', 1, 'card', 10, '8401000000000317', 'NG*** HƯỜNG', '•••• 0317', 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', '118 Lê Duẩn, Cửa Nam, Hà Nội', NULL, '8a664770-6070-42f4-8654-8724ae9d0f38', NULL, NULL, NULL, '2026-12-30 02:48:00.070543+00'),
	('c71decf0-8548-4730-943b-f9d6d6ff29a8', 'TH13-GCSZ', 'transfer', 'success', 200000, 'Tiền thuốc tháng này', 1, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, 'card', 11, '8401000000001125', 'Trần Minh Quân', '•••• 1125', NULL, NULL, NULL, NULL, NULL, '2026-12-30 08:32:00.04506+00'),
	('ae8c2a54-1a17-4da8-8769-44d2e01b797a', 'C65M-M6RK', 'topup', 'success', 300000, '', 1, 'bankCard', NULL, '9704 •••• •••• 0026', 'Techcombank', '•••• 0026', 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, NULL, NULL, '95BAB63F9184', NULL, '2026-12-30 13:20:00+00', '2026-12-30 13:05:00.002904+00'),
	('f417e10d-81ab-4139-807a-a7621f635821', '5VJ0-217Z', 'pay', 'success', 412000, '', 2, 'wallet', 2, '6961610430', 'TR*** QUÂN', '•••• 0430', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2027-01-09 10:20:00.053702+00'),
	('35c270a8-dcf7-4e16-91e3-3375f8cda28d', '5QG0-0D4C', 'payout', 'success', 86000, 'Medivi 10000024 20261230', NULL, 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', NULL, 'bankAccount', NULL, '0451000778899', 'NHA THUOC TAM DUC', 'Vietcombank •••• 8899', '970436', '8a664770-6070-42f4-8654-8724ae9d0f38', 'FTC5E8DE9DA8CA', NULL, '2026-12-30 17:27:00.00754+00', '2026-12-30 17:20:00.008704+00'),
	('ca3fa9b6-77e0-434b-b2ed-b2e969e0b0a9', 'Z4ZD-M8QW', 'pay', 'success', 27500, '', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 8, '10000032', 'Nhà thuốc Số 9', '9 Lò Đúc, Hai Bà Trưng, Hà Nội', NULL, 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', NULL, NULL, NULL, '2027-01-01 04:03:00.041791+00'),
	('1f7c76c0-4931-4012-aec4-13d8bd2a6683', 'KKZ9-TXPB', 'payout', 'success', 520000, 'Medivi 10000008 20270104', NULL, 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', NULL, 'bankAccount', NULL, '0011002345678', 'NHA THUOC HONG PHUC', 'Vietcombank •••• 5678', '970436', '4de8580a-0d97-48f1-b263-9fea9627ba62', 'FT9B6C7131953C', NULL, '2027-01-04 17:27:00.016394+00', '2027-01-04 17:20:00.018122+00'),
	('140aa83d-3165-4ba1-bf6c-e6e1777f699b', '6ADM-PJW7', 'payout', 'success', 27500, 'Medivi 10000032 20270101', NULL, 'pharmacy', 8, '10000032', 'Nhà thuốc Số 9', NULL, 'bankAccount', NULL, '0021000556677', 'NHA THUOC SO 9', 'Vietcombank •••• 6677', '970436', 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', 'FT694888F75A9B', NULL, '2027-01-01 17:27:00.005517+00', '2027-01-01 17:20:00.006439+00'),
	('eec2ab14-6e02-4fc5-a3eb-5920f964b29d', 'ZG4A-8F3S', 'transfer', 'success', 150000, 'Mẹ gửi tiền taxi', 1, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, 'wallet', 2, '6961610430', 'Trần Minh Quân', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-03 13:05:00.079936+00'),
	('1fd7de6d-aa63-4ade-b479-06a8a3e31fc4', '22HG-RBK5', 'pay', 'failed', 520000, '', 2, 'bankCard', NULL, '••••', 'TR*** QUÂN', '•••• ••••', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, 'declined', '2027-01-04 11:46:00+00', '2027-01-04 11:31:00.001009+00'),
	('0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', '3ZRK-THNK', 'transfer', 'failed', 250000, 'Tiền khám', 1, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, 'bankAccount', NULL, '21510009422', 'DANG THU HA', 'BIDV •••• 9422', '970418', NULL, 'FTC7F77C39508A', 'declined', '2027-01-07 01:05:00.056307+00', '2027-01-07 00:58:00.057945+00'),
	('7cc5b38c-a5a1-4e68-93d6-0fbf20895e14', '1YXN-952B', 'topup', 'success', 500000, '', NULL, 'bankTransfer', NULL, 'FTEFA52675A11F', 'CONG TY MEDIVI', NULL, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06 03:02:00+00'),
	('f559179d-bfd9-4ff0-b7e0-bae00640253a', 'YG9M-ZRFH', 'pay', 'success', 72500, '', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', '118 Lê Duẩn, Cửa Nam, Hà Nội', NULL, '8a664770-6070-42f4-8654-8724ae9d0f38', NULL, NULL, NULL, '2027-01-06 10:51:00.052579+00'),
	('32f08aa8-9c3c-4680-98cd-62214fbff325', 'DTTQ-E24W', 'cardLoad', 'success', 300000, '', 1, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, 'card', 10, '8401000000000317', 'Nguyễn Thị Hường', '•••• 0317', NULL, NULL, NULL, NULL, NULL, '2027-01-08 01:30:00.092858+00'),
	('7a79bc46-8042-44a7-aed8-2b679f090c5f', 'EF75-JA4B', 'payout', 'success', 72500, 'Medivi 10000024 20270106', NULL, 'pharmacy', 7, '10000024', 'Nhà thuốc Tâm Đức', NULL, 'bankAccount', NULL, '0451000778899', 'NHA THUOC TAM DUC', 'Vietcombank •••• 8899', '970436', '8a664770-6070-42f4-8654-8724ae9d0f38', 'FTF47431ABBEE1', NULL, '2027-01-06 17:27:00.007918+00', '2027-01-06 17:20:00.00926+00'),
	('c9e82e60-30dc-4051-8e33-7a7628b70195', '17Y2-N17B', 'transfer', 'pending', 200000, 'Biếu cậu Năm', 1, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, 'nationalId', NULL, '001058012345', 'CCCD •••• 2345', NULL, NULL, NULL, NULL, NULL, '2027-01-15 03:37:00.088818+00', '2027-01-08 03:37:00.091099+00'),
	('4a75c621-c773-4fa9-be08-0bf52e96e10f', 'FGZK-FHXA', 'pay', 'success', 54000, '', 1, 'card', 10, '8401000000000317', 'NG*** HƯỜNG', '•••• 0317', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2027-01-09 02:04:00.07667+00'),
	('a655028b-4a25-4289-964d-ef7138723154', '0533-W54P', 'transfer', 'success', 500000, 'Trả tiền máy đo huyết áp', 1, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, 'bankAccount', NULL, '045100034821', 'LE THI LAN', 'Vietcombank •••• 4821', '970436', NULL, 'FTD6BAF41DEE74', NULL, '2027-01-09 07:12:00.091844+00', '2027-01-09 07:05:00.09387+00'),
	('6c11cb70-9cb7-4239-a2bc-83d4ba845570', 'JFQ1-A9PP', 'transfer', 'success', 1000000, 'Con gửi mẹ', 2, 'wallet', 2, '6961610430', 'Trần Minh Quân', NULL, 'wallet', 1, '6209314480', 'Nguyễn Thị Hường', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09 13:40:00.054971+00'),
	('adc4610f-af25-4e9e-84fd-b332930d40a8', 'NZRF-ESV4', 'pay', 'success', 27500, '', 72, 'wallet', 72, '6758286055', 'ĐỖ*** SƠN', '•••• 6055', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2027-01-09 23:31:00.118247+00'),
	('a2b26013-8d00-49f2-8277-bf96cbe93754', '1YTV-5AJZ', 'payout', 'success', 466000, 'Medivi 10000008 20270109', NULL, 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', NULL, 'bankAccount', NULL, '0011002345678', 'NHA THUOC HONG PHUC', 'Vietcombank •••• 5678', '970436', '4de8580a-0d97-48f1-b263-9fea9627ba62', 'FT28098F321BFB', NULL, '2027-01-09 17:27:00.007881+00', '2027-01-09 17:20:00.00899+00'),
	('cca8b5ce-14fc-409b-8656-726e9578eed8', 'ZWRN-ADZ5', 'topup', 'success', 27500, '', NULL, 'bankTransfer', NULL, 'FTDAF3844C61AB', 'CONG TY MEDIVI', NULL, 'wallet', 72, '6758286055', 'Đỗ Thanh Sơn', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09 23:31:00.05779+00'),
	('f090499e-517c-46a4-a396-e87acc1690d4', 'NFBY-BMYB', 'pay', 'success', 54000, '', 2, 'wallet', 2, '6961610430', 'TR*** QUÂN', '•••• 0430', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2027-01-09 23:47:00.045943+00'),
	('67e450eb-45b2-460c-89d6-8e88feb66f20', 'VWSC-2BHW', 'topup', 'success', 412000, '', NULL, 'bankTransfer', NULL, 'FT8B35286F14BF', 'CONG TY MEDIVI', NULL, 'wallet', 73, '6917364264', 'Vũ Ngọc Mai', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09 23:58:00.069312+00'),
	('daf3754b-143f-4165-9820-d3dc4fdf8564', 'GE5R-6281', 'pay', 'success', 412000, '', 73, 'wallet', 73, '6917364264', 'VŨ*** MAI', '•••• 4264', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2027-01-09 23:58:00.126416+00'),
	('24ffe0a7-e5d9-4978-81bf-df38f9991564', 'JGJC-GG2D', 'pay', 'success', 128000, '', 2, 'bankCard', NULL, '9704 •••• •••• 0026', 'TR*** QUÂN', '•••• 0026', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', 'C41F3AC365A4', NULL, '2027-01-10 00:13:00+00', '2027-01-09 23:58:00.000827+00'),
	('91ecefb4-dd8a-41c2-ba6d-5588cb0ad0d9', 'R4WN-CXTN', 'topup', 'success', 86000, '', NULL, 'bankTransfer', NULL, 'FT14B1E88F47BA', 'CONG TY MEDIVI', NULL, 'wallet', 74, '6377865636', 'Phan Tiến Dũng', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10 00:04:00.05283+00'),
	('9a2b31ed-c533-4256-967d-17b7dfa7d456', 'X2XM-FQ3R', 'pay', 'success', 86000, '', 74, 'wallet', 74, '6377865636', 'PH*** DŨNG', '•••• 5636', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2027-01-10 00:04:00.122166+00'),
	('f23f7077-bb38-4700-a6d4-cc36dc602dbf', 'ZTSC-NJFH', 'pay', 'success', 163000, 'Đơn thuốc 1036', 1, 'wallet', 1, '6209314480', 'NG*** HƯỜNG', '•••• 4480', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2027-01-10 00:12:00.062464+00'),
	('5fd99fbd-6560-4b04-be9f-30efee07e38f', 'DGZD-8H01', 'topup', 'success', 1240000, '', NULL, 'bankTransfer', NULL, 'FTD831086F60FC', 'CONG TY MEDIVI', NULL, 'wallet', 75, '6314723500', 'Bùi Thị Lan', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10 00:26:00.050218+00'),
	('b6692c7f-42c7-4470-ae53-1af10184cd13', 'WX5V-FENX', 'pay', 'success', 1240000, '', 75, 'wallet', 75, '6314723500', 'BÙ*** LAN', '•••• 3500', 'pharmacy', 5, '10000008', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', NULL, '4de8580a-0d97-48f1-b263-9fea9627ba62', NULL, NULL, NULL, '2027-01-10 00:26:00.102695+00');

INSERT INTO public.users (id, phone, full_name, national_id, language, session_id, created_at) VALUES
	('4d4bbba4-85a1-471f-964d-703794043f92', '+84912345678', 'Nguyễn Thị Hường', NULL, 'vi', NULL, '2026-11-11 04:51:56.750463+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', '+84987654321', 'Trần Minh Quân', NULL, 'vi', NULL, '2026-11-11 04:51:56.854471+00'),
	('eb779d64-6f1c-42c4-972d-237365f7ae47', '+84903111222', 'Lê Hồng Phúc', NULL, 'vi', NULL, '2026-11-11 04:51:56.914332+00'),
	('0ee441d0-c910-4b7b-ae68-2878aa86e102', '+84903333444', 'Phạm Thu Trang', NULL, 'vi', NULL, '2026-11-11 04:51:56.953662+00'),
	('8873ae9c-9940-40c4-aa87-c544172be620', '+84905000101', 'Đỗ Thanh Sơn', NULL, 'vi', NULL, '2027-01-09 23:31:00+00'),
	('6d5c0e23-5fad-4939-910f-0fe232e7c5c4', '+84905000102', 'Vũ Ngọc Mai', NULL, 'vi', NULL, '2027-01-09 23:58:00+00'),
	('1bf836df-8ac6-4ee5-92dc-3f5a65ecdeb1', '+84905000103', 'Phan Tiến Dũng', NULL, 'vi', NULL, '2027-01-10 00:04:00+00'),
	('44ffe0ea-53d9-4415-ac47-cad26adbbfed', '+84905000104', 'Bùi Thị Lan', NULL, 'vi', NULL, '2027-01-10 00:26:00+00');

INSERT INTO public.bank_card_orders (transaction_id, user_id, device_id, saved_card_id, widget_attributes, is_processing, has_amount_mismatch, late_top_up_id, expires_at, next_query_at) VALUES
	('b2768a68-6166-4f22-8d8c-dec67b86633f', '4d4bbba4-85a1-471f-964d-703794043f92', 'seed-device', NULL, NULL, false, false, NULL, '2026-12-19 03:03:00+00', NULL),
	('ae8c2a54-1a17-4da8-8769-44d2e01b797a', '4d4bbba4-85a1-471f-964d-703794043f92', 'seed-device', NULL, NULL, false, false, NULL, '2026-12-30 13:20:00+00', NULL),
	('1fd7de6d-aa63-4ade-b479-06a8a3e31fc4', '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'seed-device', NULL, NULL, false, false, NULL, '2027-01-04 11:46:00+00', NULL),
	('1bf19dde-cafd-4803-bc81-76166f12a492', '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'seed-device', NULL, NULL, false, false, NULL, '2027-01-04 11:49:00+00', NULL),
	('24ffe0a7-e5d9-4978-81bf-df38f9991564', '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'seed-device', NULL, NULL, false, false, NULL, '2027-01-10 00:13:00+00', NULL);

INSERT INTO public.bank_payouts (transaction_id, order_expires_at, next_query_at) VALUES
	('91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', '2026-11-28 17:22:00.024331+00', NULL),
	('56ce27e1-6dbc-4b84-a092-16e1bde24a6c', '2026-12-02 17:22:00.017528+00', NULL),
	('62c45163-6b6d-41fd-b09b-41b196c1fdb8', '2026-12-06 17:22:00.009901+00', NULL),
	('6aa9f248-690d-4eef-90b5-28db0147d201', '2026-12-08 17:22:00.011493+00', NULL),
	('019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', '2026-12-13 17:22:00.010369+00', NULL),
	('44a3b6dc-565e-4745-a682-870c7f335dac', '2026-12-15 17:22:00.016744+00', NULL),
	('f80476c7-579c-4919-aac2-7dc67e3eb3e4', '2026-12-17 17:22:00.009917+00', NULL),
	('878221be-eef9-41c4-85ae-d30b089b2a9f', '2026-12-19 02:50:00.084852+00', NULL),
	('b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', '2026-12-19 17:22:00.006854+00', NULL),
	('6c0e3683-e187-40fe-a52a-3b90a501e7a2', '2026-12-22 17:22:00.005835+00', NULL),
	('a58410b2-88d6-4a18-8e81-57faf080f2e2', '2026-12-26 17:22:00.006618+00', NULL),
	('ec26c612-96eb-4dd7-bb20-7a205e9e83da', '2026-12-28 17:22:00.006212+00', NULL),
	('35c270a8-dcf7-4e16-91e3-3375f8cda28d', '2026-12-30 17:22:00.00754+00', NULL),
	('140aa83d-3165-4ba1-bf6c-e6e1777f699b', '2027-01-01 17:22:00.005517+00', NULL),
	('1f7c76c0-4931-4012-aec4-13d8bd2a6683', '2027-01-04 17:22:00.016394+00', NULL),
	('7a79bc46-8042-44a7-aed8-2b679f090c5f', '2027-01-06 17:22:00.007918+00', NULL),
	('0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', '2027-01-07 01:00:00.056307+00', NULL),
	('a655028b-4a25-4289-964d-ef7138723154', '2027-01-09 07:07:00.091844+00', NULL),
	('a2b26013-8d00-49f2-8277-bf96cbe93754', '2027-01-09 17:22:00.007881+00', NULL);

INSERT INTO public.wallets (id, user_id, account_id, account_no) VALUES
	('34706345-37d4-4d79-8864-afa3a4b9b643', '4d4bbba4-85a1-471f-964d-703794043f92', 1, '6209314480'),
	('0c23eb54-5ae4-487f-a470-0add4ff4b6dd', '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 2, '6961610430'),
	('5b9a6d08-da91-48d1-af19-56b6ab560ab3', 'eb779d64-6f1c-42c4-972d-237365f7ae47', 3, '6375550933'),
	('af02b8d7-6148-429f-9b97-4ae1d1caed36', '0ee441d0-c910-4b7b-ae68-2878aa86e102', 4, '6972363169'),
	('61751ddb-5f2f-46f3-9912-ffceab3cec2c', '8873ae9c-9940-40c4-aa87-c544172be620', 72, '6758286055'),
	('20fa780d-886d-4980-a8a9-d3f6c42c2989', '6d5c0e23-5fad-4939-910f-0fe232e7c5c4', 73, '6917364264'),
	('55d2e646-978e-4676-9193-2dd738d1729c', '1bf836df-8ac6-4ee5-92dc-3f5a65ecdeb1', 74, '6377865636'),
	('557aa88a-da6b-4def-b001-61c1727a0809', '44ffe0ea-53d9-4415-ac47-cad26adbbfed', 75, '6314723500');

INSERT INTO public.health_cards (id, account_id, card_no, uid, holder_name, holder_phone, password_hash, password_fail_count, status, linked_wallet_id, linked_at, on_card_version, exported_at, created_at) VALUES
	('3c6ef00a-7642-4dad-bd65-361c7ec978d5', 11, '8401000000001125', '\x0481c49ffe9a81', 'Trần Minh Quân', '+84987654321', '$argon2id$v=19$m=19456,t=2,p=1$37vX+j9H6H3v3Vur1dob4w$136XrDMCzd3Gszty6zb6VuqcAhgLtlQaLCwiu6FQwDU', 0, 'active', NULL, NULL, NULL, NULL, '2027-01-10 04:51:57.144488+00'),
	('c189998c-9045-4883-9b4e-f0f0ad0baf0c', 10, '8401000000000317', '\x04cf4f3ca92050', 'Nguyễn Thị Hường', '+84912345678', '$argon2id$v=19$m=19456,t=2,p=1$yfm/l1LKGcP4f28NoZSydg$5CENagZ5iQm1s5tATEHOsWQqEzokak42OgAZ3aQ4wzA', 0, 'active', '34706345-37d4-4d79-8864-afa3a4b9b643', '2026-11-30 02:12:00.161294+00', NULL, NULL, '2027-01-10 04:51:57.088443+00'),
	('de65ece2-482e-4067-9cfe-53882376008f', 12, '8401000000002230', '\x04d7d4da04a10d', 'Đỗ Văn Sơn', '+84905222333', '$argon2id$v=19$m=19456,t=2,p=1$SalV6p3TOsfY2xuDMKZ0Tg$dXcFJsDtnlBXAAgzgZAKwXacUtchVaq2zbPaq1TrBxA', 0, 'locked', NULL, NULL, NULL, NULL, '2027-01-10 04:51:57.183658+00');

INSERT INTO public.card_events (id, card_id, kind, type, amount, transaction_id, at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'nonFinancial', 'read', NULL, NULL, '2026-11-30 02:10:00.046215+00'),
	(2, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'nonFinancial', 'link', NULL, NULL, '2026-11-30 02:12:00.162051+00'),
	(3, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'financial', 'load', 500000, '9164270b-82ed-4a62-ab8b-bf2330bce422', '2026-11-30 02:15:00.102845+00'),
	(4, '3c6ef00a-7642-4dad-bd65-361c7ec978d5', 'financial', 'load', 200000, 'cabb9c88-208c-4f7d-b790-3343c95710e0', '2026-12-11 03:40:00.091918+00'),
	(5, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'financial', 'pay', -128000, '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', '2026-12-15 01:05:00.098034+00'),
	(6, 'de65ece2-482e-4067-9cfe-53882376008f', 'nonFinancial', 'lock', NULL, NULL, '2026-12-20 07:30:00+00'),
	(7, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'financial', 'toWallet', -50000, 'fb7d36d7-a41e-488c-a3f2-f14ab86fd762', '2026-12-24 09:22:00.110144+00'),
	(8, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'financial', 'pay', -86000, '39e1cb1d-d52a-4a8e-ba29-f558b9a45066', '2026-12-30 02:48:00.076031+00'),
	(9, '3c6ef00a-7642-4dad-bd65-361c7ec978d5', 'financial', 'transferIn', 200000, 'c71decf0-8548-4730-943b-f9d6d6ff29a8', '2026-12-30 08:32:00.056477+00'),
	(10, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'nonFinancial', 'read', NULL, NULL, '2027-01-04 12:03:00.03039+00'),
	(11, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'financial', 'load', 300000, '32f08aa8-9c3c-4680-98cd-62214fbff325', '2027-01-08 01:30:00.097805+00'),
	(12, 'c189998c-9045-4883-9b4e-f0f0ad0baf0c', 'financial', 'pay', -54000, '4a75c621-c773-4fa9-be08-0bf52e96e10f', '2027-01-09 02:04:00.090525+00');

INSERT INTO public.uploads (id, owner_id, filename, is_attached, created_at) VALUES
	('1ad75627-293c-483c-a6a4-3cc3e2eb5726', 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'Giay_ang_ky_kinh_doanh.jpg', true, '2026-11-25 02:00:00+00'),
	('8219a765-68b4-4153-a9c5-448f72fa4c24', 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'Chung_chi_hanh_nghe_duoc.jpg', true, '2026-11-25 02:00:00.067385+00'),
	('c93d10d3-8217-4de1-b5d1-aa1fecd1c68c', 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'Giay_ang_ky_kinh_doanh.jpg', true, '2026-11-25 02:00:00.145427+00'),
	('be358174-1857-4f77-bd7f-5701c5e4b18c', 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'Chung_chi_hanh_nghe_duoc.jpg', true, '2026-11-25 02:00:00.233917+00');

INSERT INTO public.pharmacies (id, code, account_id, status, name, address, lat, lng, province_code, bank_bin, bank_account_no, bank_account_holder, created_at, contact_phone, opening_hours, biz_reg_image_id, licence_image_id, suspension_reason) VALUES
	('8a664770-6070-42f4-8654-8724ae9d0f38', '10000024', 7, 'approved', 'Nhà thuốc Tâm Đức', '118 Lê Duẩn, Cửa Nam, Hà Nội', 21.0221, 105.8414, '01', '970436', '0451000778899', 'NHA THUOC TAM DUC', '2026-11-11 04:51:57.03221+00', NULL, NULL, NULL, NULL, NULL),
	('a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', '10000032', 8, 'approved', 'Nhà thuốc Số 9', '9 Lò Đúc, Hai Bà Trưng, Hà Nội', 21.0176, 105.8556, '01', '970436', '0021000556677', 'NHA THUOC SO 9', '2026-11-11 04:51:57.039626+00', NULL, NULL, NULL, NULL, NULL),
	('7ef804d5-565b-4393-9eb8-989a4ab02924', '20000089', 21, 'approved', 'Nhà thuốc Đức Hạnh', '91 Giải Phóng, Hà Nội', 21.00087, 105.84152, '01', '970436', '0071002000008', 'NHA THUOC DUC HANH', '2026-11-27 02:00:00.072523+00', NULL, NULL, NULL, NULL, NULL),
	('4de8580a-0d97-48f1-b263-9fea9627ba62', '10000008', 5, 'approved', 'Nhà thuốc Hồng Phúc', '42 Hàng Bông, Hoàn Kiếm, Hà Nội', 21.0303, 105.8478, '01', '970436', '0011002345678', 'NHA THUOC HONG PHUC', '2026-11-11 04:51:57.002243+00', '02438281234', '06:30 – 22:00', '1ad75627-293c-483c-a6a4-3cc3e2eb5726', '8219a765-68b4-4153-a9c5-448f72fa4c24', NULL),
	('5d9a25c6-8755-4784-b2d3-774f3ac55751', '10000016', 6, 'approved', 'Nhà thuốc Hồng Phúc 2', '215 Đội Cấn, Ngọc Hà, Hà Nội', 21.0352, 105.8231, '01', '970436', '0011002345678', 'NHA THUOC HONG PHUC 2', '2026-11-11 04:51:57.021676+00', '02438281234', '06:30 – 22:00', 'c93d10d3-8217-4de1-b5d1-aa1fecd1c68c', 'be358174-1857-4f77-bd7f-5701c5e4b18c', NULL),
	('b87feeed-d45f-4024-beb0-e9e5ccd0f9f6', '10000040', 9, 'suspended', 'Nhà thuốc Bình Minh', '77 Khâm Thiên, Văn Miếu, Hà Nội', 21.0193, 105.8366, '01', '970436', '0031000112233', 'NHA THUOC BINH MINH', '2026-11-11 04:51:57.044132+00', NULL, NULL, NULL, NULL, 'Chứng chỉ hành nghề đã hết hạn.'),
	('1b2bb92c-2337-47d2-9a0d-4aa9088a51fd', '20000006', 13, 'approved', 'Nhà thuốc An Tâm', '99 Phủ Doãn, Hà Nội', 21.02952, 105.84684, '01', '970436', '0071002000000', 'NHA THUOC AN TAM', '2026-11-27 02:00:00+00', NULL, NULL, NULL, NULL, NULL),
	('d0250640-ce2b-4fc6-b2da-830bc6fab293', '20000014', 14, 'approved', 'Nhà thuốc An Tâm', '67 Phủ Doãn, Hà Nội', 21.02993, 105.84697, '01', '970436', '0071002000001', 'NHA THUOC MINH CHAU', '2026-11-27 02:00:00.007307+00', NULL, NULL, NULL, NULL, NULL),
	('22bdeab9-4c0d-4f11-84bd-1e961e9442b1', '20000022', 15, 'approved', 'Nhà thuốc Phúc Lộc', '78 Phủ Doãn, Hà Nội', 21.02994, 105.84672, '01', '970436', '0071002000002', 'NHA THUOC PHUC LOC', '2026-11-27 02:00:00.013895+00', NULL, NULL, NULL, NULL, NULL),
	('8fd9ebf8-9a9e-4743-88f4-fd44a67211a1', '20000030', 16, 'approved', 'Nhà thuốc Thiện Nhân', '56 Quán Thánh, Hà Nội', 21.04251, 105.84006, '01', '970436', '0071002000003', 'NHA THUOC THIEN NHAN', '2026-11-27 02:00:00.023935+00', NULL, NULL, NULL, NULL, NULL),
	('641b9095-85da-4174-8eee-4f6a2a7d58f0', '20000048', 17, 'approved', 'Nhà thuốc Hoa Sen', '25 Hàng Tre, Hà Nội', 21.03274, 105.8565, '01', '970436', '0071002000004', 'NHA THUOC HOA SEN', '2026-11-27 02:00:00.035595+00', NULL, NULL, NULL, NULL, NULL),
	('c1383376-37dc-4244-ba1c-820e05c8c1b5', '20000055', 18, 'approved', 'Nhà thuốc Trường Thọ', '137 Phố Huế, Hà Nội', 21.01197, 105.85212, '01', '970436', '0071002000005', 'NHA THUOC TRUONG THO', '2026-11-27 02:00:00.04553+00', NULL, NULL, NULL, NULL, NULL),
	('e97a89b3-d935-47fb-bfae-280734bb7e28', '20000063', 19, 'approved', 'Nhà thuốc Bảo An', '38 Tôn Đức Thắng, Hà Nội', 21.02412, 105.83246, '01', '970436', '0071002000006', 'NHA THUOC BAO AN', '2026-11-27 02:00:00.054112+00', NULL, NULL, NULL, NULL, NULL),
	('fa754342-7db4-40de-a07e-c032a23dce50', '20000071', 20, 'pending', 'Nhà thuốc Kim Ngân', '176 Ngọc Lâm, Hà Nội', 21.04366, 105.87212, '01', '970436', '0071002000007', 'NHA THUOC KIM NGAN', '2026-11-27 02:00:00.061745+00', NULL, NULL, NULL, NULL, NULL),
	('015fc663-1743-442e-8e0d-09f276b0cde6', '20000097', 22, 'approved', 'Nhà thuốc Thanh Bình', '53 Giải Phóng, Hà Nội', 21.00193, 105.84125, '01', '970436', '0071002000009', 'NHA THUOC THANH BINH', '2026-11-27 02:00:00.086338+00', NULL, NULL, NULL, NULL, NULL),
	('aba9e83a-8538-4e11-aff0-5f5784c09cb5', '20000105', 23, 'approved', 'Nhà thuốc Hải Yến', '134 Giải Phóng, Hà Nội', 21.00052, 105.84191, '01', '970436', '0071002000010', 'NHA THUOC HAI YEN', '2026-11-27 02:00:00.093912+00', NULL, NULL, NULL, NULL, NULL),
	('5bf75835-1bd8-4977-93eb-3011a1a005da', '20000113', 24, 'approved', 'Nhà thuốc Gia Khang', '141 Giải Phóng, Hà Nội', 21.00183, 105.84049, '01', '970436', '0071002000011', 'NHA THUOC GIA KHANG', '2026-11-27 02:00:00.106802+00', NULL, NULL, NULL, NULL, NULL),
	('406e969b-716c-4fbe-b7f0-1990b6a297d1', '20000121', 25, 'suspended', 'Nhà thuốc Nhân Hòa', '103 Giải Phóng, Hà Nội', 21.00142, 105.84187, '01', '970436', '0071002000012', 'NHA THUOC NHAN HOA', '2026-11-27 02:00:00.115128+00', NULL, NULL, NULL, NULL, NULL),
	('70181828-378c-43ce-b1e6-2897aa0954c9', '20000139', 26, 'approved', 'Nhà thuốc Ngọc Lan', '161 Giải Phóng, Hà Nội', 21, 105.84129, '01', '970436', '0071002000013', 'NHA THUOC NGOC LAN', '2026-11-27 02:00:00.130047+00', NULL, NULL, NULL, NULL, NULL),
	('732803a1-8d8a-4ca6-b33a-6da2afcdd0ae', '20000147', 27, 'approved', 'Nhà thuốc Vạn Xuân', '86 Thái Hà, Hà Nội', 21.01199, 105.81915, '01', '970436', '0071002000014', 'NHA THUOC VAN XUAN', '2026-11-27 02:00:00.137408+00', NULL, NULL, NULL, NULL, NULL),
	('672fe208-891d-43a6-8c6f-98e3fffdaf34', '20000154', 28, 'approved', 'Nhà thuốc Tuệ Minh', '17 Kim Mã, Hà Nội', 21.03038, 105.81914, '01', '970436', '0071002000015', 'NHA THUOC TUE MINH', '2026-11-27 02:00:00.141804+00', NULL, NULL, NULL, NULL, NULL),
	('53552878-f11d-454a-8e9f-9f2e95c6a231', '20000162', 29, 'approved', 'Nhà thuốc Thu Hà', '62 Minh Khai, Hà Nội', 20.99761, 105.86328, '01', '970436', '0071002000016', 'NHA THUOC THU HA', '2026-11-27 02:00:00.146783+00', NULL, NULL, NULL, NULL, NULL),
	('225889e2-d5f9-4538-a965-b67e1a67c6dd', '20000170', 30, 'approved', 'Nhà thuốc Hưng Thịnh', '140 Minh Khai, Hà Nội', 20.9969, 105.86316, '01', '970436', '0071002000017', 'NHA THUOC HUNG THINH', '2026-11-27 02:00:00.154946+00', NULL, NULL, NULL, NULL, NULL),
	('b12612d8-cef6-44dc-bfeb-e6c1b36d564c', '20000188', 31, 'approved', 'Nhà thuốc Mai Anh', '82 Nguyễn Trãi, Hà Nội', 20.99725, 105.811, '01', '970436', '0071002000018', 'NHA THUOC MAI ANH', '2026-11-27 02:00:00.161701+00', NULL, NULL, NULL, NULL, NULL),
	('da341ebb-9913-40f6-b9bc-0c1754696821', '20000196', 32, 'approved', 'Nhà thuốc Quang Vinh', '126 Nguyễn Trãi, Hà Nội', 20.99572, 105.8101, '01', '970436', '0071002000019', 'NHA THUOC QUANG VINH', '2026-11-27 02:00:00.168695+00', NULL, NULL, NULL, NULL, NULL),
	('2a70dab2-e656-48cf-b0b5-fda27ef62dbf', '20000204', 33, 'pending', 'Nhà thuốc Hạnh Phúc', '32 Xuân Thủy, Hà Nội', 21.03659, 105.78563, '01', '970436', '0071002000020', 'NHA THUOC HANH PHUC', '2026-11-27 02:00:00.17319+00', NULL, NULL, NULL, NULL, NULL),
	('f06e9b5b-3f2d-452c-b590-a5c4a0c5f560', '20000212', 34, 'approved', 'Nhà thuốc Đông Đô', '139 Xuân Thủy, Hà Nội', 21.03591, 105.7856, '01', '970436', '0071002000021', 'NHA THUOC DONG DO', '2026-11-27 02:00:00.176567+00', NULL, NULL, NULL, NULL, NULL),
	('9b909f0e-eb5f-478b-b2c3-5dc54743f0a8', '20000220', 35, 'approved', 'Nhà thuốc Việt Hà', '141 Lạc Long Quân, Hà Nội', 21.06518, 105.80989, '01', '970436', '0071002000022', 'NHA THUOC VIET HA', '2026-11-27 02:00:00.183662+00', NULL, NULL, NULL, NULL, NULL),
	('c1228df4-a7ac-42dc-8e8d-df5c141b1b2a', '20000238', 36, 'approved', 'Nhà thuốc Khánh Linh', '153 Nguyễn Văn Cừ, Hà Nội', 21.0486, 105.87963, '01', '970436', '0071002000023', 'NHA THUOC KHANH LINH', '2026-11-27 02:00:00.187885+00', NULL, NULL, NULL, NULL, NULL),
	('ff8945d3-7239-4003-90a5-201e659a9f56', '20000246', 37, 'approved', 'Nhà thuốc Tâm An', '62 Quang Trung, Hà Nội', 20.96858, 105.77338, '01', '970436', '0071002000024', 'NHA THUOC TAM AN', '2026-11-27 02:00:00.194544+00', NULL, NULL, NULL, NULL, NULL),
	('fe7f9140-69da-4d1f-8c4c-e91928ec2197', '20000253', 38, 'suspended', 'Nhà thuốc Phương Thảo', '48 Hai Bà Trưng, TP. Hồ Chí Minh', 10.78807, 106.69196, '79', '970436', '0071002000025', 'NHA THUOC PHUONG THAO', '2026-11-27 02:00:00.203203+00', NULL, NULL, NULL, NULL, NULL),
	('41477d86-ff3e-4f15-a2ed-81d6d0370553', '20000261', 39, 'approved', 'Nhà thuốc Hoàng Gia', '67 Hai Bà Trưng, TP. Hồ Chí Minh', 10.78895, 106.69018, '79', '970436', '0071002000026', 'NHA THUOC HOANG GIA', '2026-11-27 02:00:00.21098+00', NULL, NULL, NULL, NULL, NULL),
	('d4f198ae-4212-491d-8467-6cdd7f5e7c8f', '20000279', 40, 'approved', 'Nhà thuốc An Tâm', '34 Hai Bà Trưng, TP. Hồ Chí Minh', 10.78975, 106.69185, '79', '970436', '0071002000027', 'NHA THUOC AN TAM', '2026-11-27 02:00:00.22056+00', NULL, NULL, NULL, NULL, NULL),
	('760e20e9-ec52-4854-b564-041049df5a96', '20000287', 41, 'approved', 'Nhà thuốc An Tâm', '21 Hai Bà Trưng, TP. Hồ Chí Minh', 10.7898, 106.69185, '79', '970436', '0071002000028', 'NHA THUOC MINH CHAU', '2026-11-27 02:00:00.226036+00', NULL, NULL, NULL, NULL, NULL),
	('8cceb708-c846-4177-86c7-55912aa0c2fa', '20000295', 42, 'approved', 'Nhà thuốc Phúc Lộc', '139 Hai Bà Trưng, TP. Hồ Chí Minh', 10.78937, 106.69168, '79', '970436', '0071002000029', 'NHA THUOC PHUC LOC', '2026-11-27 02:00:00.233798+00', NULL, NULL, NULL, NULL, NULL),
	('e1bce4c0-2ad9-423d-b124-d634c4ea149c', '20000303', 43, 'approved', 'Nhà thuốc Thiện Nhân', '135 Hai Bà Trưng, TP. Hồ Chí Minh', 10.78855, 106.69162, '79', '970436', '0071002000030', 'NHA THUOC THIEN NHAN', '2026-11-27 02:00:00.240386+00', NULL, NULL, NULL, NULL, NULL),
	('881b267d-0166-4a0b-8b5e-b26e06fe2c17', '20000311', 44, 'approved', 'Nhà thuốc Hoa Sen', '56 Lê Thánh Tôn, TP. Hồ Chí Minh', 10.77529, 106.69968, '79', '970436', '0071002000031', 'NHA THUOC HOA SEN', '2026-11-27 02:00:00.247817+00', NULL, NULL, NULL, NULL, NULL),
	('d1cfe5e5-a971-48c6-a2b6-a169bebe4a1a', '20000329', 45, 'approved', 'Nhà thuốc Trường Thọ', '108 Hoàng Diệu, TP. Hồ Chí Minh', 10.76216, 106.7019, '79', '970436', '0071002000032', 'NHA THUOC TRUONG THO', '2026-11-27 02:00:00.257475+00', NULL, NULL, NULL, NULL, NULL),
	('be7265d5-48d5-47b1-be18-747680ad1431', '20000337', 46, 'pending', 'Nhà thuốc Bảo An', '170 Hoàng Diệu, TP. Hồ Chí Minh', 10.76228, 106.7024, '79', '970436', '0071002000033', 'NHA THUOC BAO AN', '2026-11-27 02:00:00.263101+00', NULL, NULL, NULL, NULL, NULL),
	('9d4ea61d-b293-4db2-bad5-6972f65c25b7', '20000345', 47, 'approved', 'Nhà thuốc Kim Ngân', '92 Võ Văn Tần, TP. Hồ Chí Minh', 10.77366, 106.68823, '79', '970436', '0071002000034', 'NHA THUOC KIM NGAN', '2026-11-27 02:00:00.274383+00', NULL, NULL, NULL, NULL, NULL),
	('ebdd297d-7792-4c39-97cc-e31bd124cfc0', '20000352', 48, 'approved', 'Nhà thuốc Đức Hạnh', '125 Nguyễn Chí Thanh, TP. Hồ Chí Minh', 10.75717, 106.65917, '79', '970436', '0071002000035', 'NHA THUOC DUC HANH', '2026-11-27 02:00:00.28059+00', NULL, NULL, NULL, NULL, NULL),
	('2dccdabb-2e9f-408b-91f6-3add14443322', '20000360', 49, 'approved', 'Nhà thuốc Thanh Bình', '49 Nguyễn Chí Thanh, TP. Hồ Chí Minh', 10.75649, 106.65996, '79', '970436', '0071002000036', 'NHA THUOC THANH BINH', '2026-11-27 02:00:00.288238+00', NULL, NULL, NULL, NULL, NULL),
	('2a2c6be9-aba3-41e7-b649-f45f10a90aaa', '20000378', 50, 'approved', 'Nhà thuốc Hải Yến', '30 Nguyễn Chí Thanh, TP. Hồ Chí Minh', 10.75741, 106.65924, '79', '970436', '0071002000037', 'NHA THUOC HAI YEN', '2026-11-27 02:00:00.296699+00', NULL, NULL, NULL, NULL, NULL),
	('9d902d1c-c53f-4e13-8f40-34bcc1969b77', '20000386', 51, 'suspended', 'Nhà thuốc Gia Khang', '44 Nguyễn Chí Thanh, TP. Hồ Chí Minh', 10.75667, 106.66013, '79', '970436', '0071002000038', 'NHA THUOC GIA KHANG', '2026-11-27 02:00:00.302682+00', NULL, NULL, NULL, NULL, NULL),
	('5c2c48de-6d80-4475-a599-614387b4a4c7', '20000394', 52, 'approved', 'Nhà thuốc Nhân Hòa', '26 Nguyễn Chí Thanh, TP. Hồ Chí Minh', 10.75757, 106.66021, '79', '970436', '0071002000039', 'NHA THUOC NHAN HOA', '2026-11-27 02:00:00.309523+00', NULL, NULL, NULL, NULL, NULL),
	('b0816e22-873a-453f-8f33-ad22bbda717e', '20000402', 53, 'approved', 'Nhà thuốc Ngọc Lan', '57 Xô Viết Nghệ Tĩnh, TP. Hồ Chí Minh', 10.80009, 106.71115, '79', '970436', '0071002000040', 'NHA THUOC NGOC LAN', '2026-11-27 02:00:00.315798+00', NULL, NULL, NULL, NULL, NULL),
	('63e732d6-a208-430b-804b-d9dd11355147', '20000410', 54, 'approved', 'Nhà thuốc Vạn Xuân', '137 Xô Viết Nghệ Tĩnh, TP. Hồ Chí Minh', 10.8012, 106.71015, '79', '970436', '0071002000041', 'NHA THUOC VAN XUAN', '2026-11-27 02:00:00.32165+00', NULL, NULL, NULL, NULL, NULL),
	('7be91efd-c134-4882-9837-715a87f55f98', '20000428', 55, 'approved', 'Nhà thuốc Tuệ Minh', '32 Phan Đăng Lưu, TP. Hồ Chí Minh', 10.80327, 106.68621, '79', '970436', '0071002000042', 'NHA THUOC TUE MINH', '2026-11-27 02:00:00.329762+00', NULL, NULL, NULL, NULL, NULL),
	('9eac50e9-c1bf-4e19-bb01-8050ca34948a', '20000436', 56, 'approved', 'Nhà thuốc Thu Hà', '148 Trần Não, TP. Hồ Chí Minh', 10.79124, 106.72918, '79', '970436', '0071002000043', 'NHA THUOC THU HA', '2026-11-27 02:00:00.335936+00', NULL, NULL, NULL, NULL, NULL),
	('9aaca5f5-7a11-478b-8d6a-ba588436dfcf', '20000444', 57, 'approved', 'Nhà thuốc Hưng Thịnh', '30 Nguyễn Thị Thập, TP. Hồ Chí Minh', 10.73807, 106.71204, '79', '970436', '0071002000044', 'NHA THUOC HUNG THINH', '2026-11-27 02:00:00.339769+00', NULL, NULL, NULL, NULL, NULL),
	('78698547-c87f-4f4b-8bb3-06765c9e8ad8', '20000451', 58, 'approved', 'Nhà thuốc Mai Anh', '48 Nguyễn Thị Thập, TP. Hồ Chí Minh', 10.73944, 106.71296, '79', '970436', '0071002000045', 'NHA THUOC MAI ANH', '2026-11-27 02:00:00.344824+00', NULL, NULL, NULL, NULL, NULL),
	('2c455fda-a896-4215-9680-66b787917b27', '20000469', 59, 'pending', 'Nhà thuốc Quang Vinh', '16 Cộng Hòa, TP. Hồ Chí Minh', 10.80287, 106.64705, '79', '970436', '0071002000046', 'NHA THUOC QUANG VINH', '2026-11-27 02:00:00.349806+00', NULL, NULL, NULL, NULL, NULL),
	('57bc779d-c708-4f6d-830e-a24d69be61fb', '20000477', 60, 'approved', 'Nhà thuốc Hạnh Phúc', '109 Hải Phòng, Đà Nẵng', 16.07244, 108.21567, '48', '970436', '0071002000047', 'NHA THUOC HANH PHUC', '2026-11-27 02:00:00.357578+00', NULL, NULL, NULL, NULL, NULL),
	('2652fddd-4c5c-46d9-bb71-9f22b73a5e9c', '20000485', 61, 'approved', 'Nhà thuốc Đông Đô', '18 Hải Phòng, Đà Nẵng', 16.07164, 108.21529, '48', '970436', '0071002000048', 'NHA THUOC DONG DO', '2026-11-27 02:00:00.365976+00', NULL, NULL, NULL, NULL, NULL),
	('8a0dc3fb-bc0c-489b-ab4e-a655889b2055', '20000493', 62, 'approved', 'Nhà thuốc Việt Hà', '90 Hải Phòng, Đà Nẵng', 16.07207, 108.21412, '48', '970436', '0071002000049', 'NHA THUOC VIET HA', '2026-11-27 02:00:00.370083+00', NULL, NULL, NULL, NULL, NULL),
	('efd83af1-6acf-47b1-9be9-1e62c1057842', '20000501', 63, 'approved', 'Nhà thuốc Khánh Linh', '120 Hải Phòng, Đà Nẵng', 16.07128, 108.2142, '48', '970436', '0071002000050', 'NHA THUOC KHANH LINH', '2026-11-27 02:00:00.373902+00', NULL, NULL, NULL, NULL, NULL),
	('8064ca63-a4ff-4177-9e86-a75a4449cac9', '20000519', 64, 'suspended', 'Nhà thuốc Tâm An', '101 Phan Châu Trinh, Đà Nẵng', 16.0574, 108.21922, '48', '970436', '0071002000051', 'NHA THUOC TAM AN', '2026-11-27 02:00:00.378099+00', NULL, NULL, NULL, NULL, NULL),
	('6aaa3952-d172-4d27-beb7-a2bcb800ee08', '20000527', 65, 'approved', 'Nhà thuốc Phương Thảo', '121 Phan Châu Trinh, Đà Nẵng', 16.05868, 108.22034, '48', '970436', '0071002000052', 'NHA THUOC PHUONG THAO', '2026-11-27 02:00:00.382493+00', NULL, NULL, NULL, NULL, NULL),
	('ba7a4608-3dcf-479c-b544-0a926f07ee6d', '20000535', 66, 'approved', 'Nhà thuốc Hoàng Gia', '44 Điện Biên Phủ, Đà Nẵng', 16.0664, 108.19441, '48', '970436', '0071002000053', 'NHA THUOC HOANG GIA', '2026-11-27 02:00:00.386891+00', NULL, NULL, NULL, NULL, NULL),
	('1fca90f2-909c-4e35-870a-2b0e2124224f', '20000543', 67, 'approved', 'Nhà thuốc An Tâm', '15 Ngô Quyền, Đà Nẵng', 16.07058, 108.23232, '48', '970436', '0071002000054', 'NHA THUOC AN TAM', '2026-11-27 02:00:00.406718+00', NULL, NULL, NULL, NULL, NULL),
	('ea81c29f-ce1f-4285-b88f-747bee09cf8d', '20000550', 68, 'approved', 'Nhà thuốc An Tâm', '42 Núi Thành, Đà Nẵng', 16.03968, 108.221, '48', '970436', '0071002000055', 'NHA THUOC MINH CHAU', '2026-11-27 02:00:00.417351+00', NULL, NULL, NULL, NULL, NULL),
	('4ea19d67-c966-4d0d-9f7d-076a0cea4dde', '20000568', 69, 'approved', 'Nhà thuốc Phúc Lộc', '153 Núi Thành, Đà Nẵng', 16.04084, 108.22183, '48', '970436', '0071002000056', 'NHA THUOC PHUC LOC', '2026-11-27 02:00:00.423775+00', NULL, NULL, NULL, NULL, NULL),
	('b83f1563-9829-4ee9-81fc-ca0a536e2ab1', '20000576', 70, 'approved', 'Nhà thuốc Thiện Nhân', '4 Ông Ích Đường, Đà Nẵng', 16.01694, 108.20482, '48', '970436', '0071002000057', 'NHA THUOC THIEN NHAN', '2026-11-27 02:00:00.432882+00', NULL, NULL, NULL, NULL, NULL),
	('521f037d-c23f-4537-87f3-6e3a0ac96a2f', '20000584', 71, 'approved', 'Nhà thuốc Hoa Sen', '146 Lê Văn Hiến, Đà Nẵng', 16.02075, 108.25084, '48', '970436', '0071002000058', 'NHA THUOC HOA SEN', '2026-11-27 02:00:00.442738+00', NULL, NULL, NULL, NULL, NULL);

INSERT INTO public.complaints (id, sequence_number, pharmacy_id, author_id, transaction_id, text, photo_id, status, reply, created_at) OVERRIDING SYSTEM VALUE VALUES
	('5c2e3cb1-7466-453a-9ce3-c260422bc9b7', 1, '4de8580a-0d97-48f1-b263-9fea9627ba62', 'eb779d64-6f1c-42c4-972d-237365f7ae47', NULL, 'Tiền quyết toán hôm qua chưa về tài khoản Vietcombank của nhà thuốc.', NULL, 'resolved', 'Ngân hàng xác nhận tiền đã vào tài khoản lúc 09:40. Medivi xin lỗi vì sự chậm trễ.', '2026-12-29 01:05:00.01418+00'),
	('e6b9ced4-a676-4d50-8bd1-66dbc4517972', 2, '4de8580a-0d97-48f1-b263-9fea9627ba62', 'eb779d64-6f1c-42c4-972d-237365f7ae47', NULL, 'Khách thanh toán nhầm số tiền, nhờ Medivi hoàn lại cho khách.', NULL, 'inProgress', NULL, '2027-01-09 11:02:00.011658+00');

INSERT INTO public.daily_totals (account_id, day, type, source, money_in, money_out, credit_count) VALUES
	(1, '2026-11-26', 'topup', 'bankTransfer', 3000000, 0, 1),
	(2, '2026-11-26', 'topup', 'bankTransfer', 12000000, 0, 1),
	(3, '2026-11-26', 'topup', 'bankTransfer', 1500000, 0, 1),
	(4, '2026-11-26', 'topup', 'bankTransfer', 1000000, 0, 1),
	(1, '2026-11-28', 'pay', 'wallet', 0, 245000, 0),
	(5, '2026-11-28', 'pay', 'wallet', 245000, 0, 1),
	(5, '2026-11-29', 'payout', 'pharmacy', 0, 245000, 0),
	(1, '2026-11-30', 'cardLoad', 'wallet', 0, 500000, 0),
	(10, '2026-11-30', 'cardLoad', 'wallet', 500000, 0, 1),
	(1, '2026-12-02', 'pay', 'wallet', 0, 58000, 0),
	(7, '2026-12-02', 'pay', 'wallet', 58000, 0, 1),
	(7, '2026-12-03', 'payout', 'pharmacy', 0, 58000, 0),
	(1, '2026-12-06', 'pay', 'wallet', 0, 132000, 0),
	(8, '2026-12-06', 'pay', 'wallet', 132000, 0, 1),
	(8, '2026-12-07', 'payout', 'pharmacy', 0, 132000, 0),
	(2, '2026-12-08', 'pay', 'wallet', 0, 96000, 0),
	(5, '2026-12-08', 'pay', 'wallet', 96000, 0, 1),
	(5, '2026-12-09', 'payout', 'pharmacy', 0, 96000, 0),
	(2, '2026-12-10', 'transfer', 'wallet', 0, 1500000, 0),
	(1, '2026-12-10', 'transfer', 'wallet', 1500000, 0, 1),
	(2, '2026-12-11', 'cardLoad', 'wallet', 0, 200000, 0),
	(11, '2026-12-11', 'cardLoad', 'wallet', 200000, 0, 1),
	(1, '2026-12-13', 'pay', 'wallet', 0, 310500, 0),
	(5, '2026-12-13', 'pay', 'wallet', 310500, 0, 1),
	(5, '2026-12-14', 'payout', 'pharmacy', 0, 310500, 0),
	(10, '2026-12-15', 'pay', 'card', 0, 128000, 0),
	(5, '2026-12-15', 'pay', 'card', 128000, 0, 1),
	(5, '2026-12-16', 'payout', 'pharmacy', 0, 128000, 0),
	(1, '2026-12-17', 'pay', 'wallet', 0, 41000, 0),
	(7, '2026-12-17', 'pay', 'wallet', 41000, 0, 1),
	(7, '2026-12-18', 'payout', 'pharmacy', 0, 41000, 0),
	(1, '2026-12-19', 'transfer', 'wallet', 0, 300000, 0),
	(5, '2026-12-19', 'pay', 'bankCard', 368000, 0, 1),
	(5, '2026-12-20', 'payout', 'pharmacy', 0, 368000, 0),
	(1, '2026-12-21', 'topup', 'bankTransfer', 2000000, 0, 1),
	(1, '2026-12-22', 'pay', 'wallet', 0, 420000, 0),
	(8, '2026-12-22', 'pay', 'wallet', 420000, 0, 1),
	(8, '2026-12-23', 'payout', 'pharmacy', 0, 420000, 0),
	(10, '2026-12-24', 'cardToWallet', 'card', 0, 50000, 0),
	(1, '2026-12-24', 'cardToWallet', 'card', 50000, 0, 1),
	(2, '2026-12-26', 'pay', 'wallet', 0, 175000, 0),
	(7, '2026-12-26', 'pay', 'wallet', 175000, 0, 1),
	(7, '2026-12-27', 'payout', 'pharmacy', 0, 175000, 0),
	(1, '2026-12-28', 'pay', 'wallet', 0, 245000, 0),
	(5, '2026-12-28', 'pay', 'wallet', 245000, 0, 1),
	(5, '2026-12-29', 'payout', 'pharmacy', 0, 245000, 0),
	(10, '2026-12-30', 'pay', 'card', 0, 86000, 0),
	(7, '2026-12-30', 'pay', 'card', 86000, 0, 1),
	(1, '2026-12-30', 'transfer', 'wallet', 0, 200000, 0),
	(11, '2026-12-30', 'transfer', 'wallet', 200000, 0, 1),
	(1, '2026-12-30', 'topup', 'bankCard', 300000, 0, 1),
	(7, '2026-12-31', 'payout', 'pharmacy', 0, 86000, 0),
	(1, '2027-01-01', 'pay', 'wallet', 0, 27500, 0),
	(8, '2027-01-01', 'pay', 'wallet', 27500, 0, 1),
	(8, '2027-01-02', 'payout', 'pharmacy', 0, 27500, 0),
	(1, '2027-01-03', 'transfer', 'wallet', 0, 150000, 0),
	(2, '2027-01-03', 'transfer', 'wallet', 150000, 0, 1),
	(5, '2027-01-04', 'pay', 'bankCard', 520000, 0, 1),
	(5, '2027-01-05', 'payout', 'pharmacy', 0, 520000, 0),
	(1, '2027-01-06', 'topup', 'bankTransfer', 500000, 0, 1),
	(1, '2027-01-06', 'pay', 'wallet', 0, 72500, 0),
	(7, '2027-01-06', 'pay', 'wallet', 72500, 0, 1),
	(7, '2027-01-07', 'payout', 'pharmacy', 0, 72500, 0),
	(1, '2027-01-07', 'transfer', 'wallet', 0, 0, 0),
	(1, '2027-01-08', 'cardLoad', 'wallet', 0, 300000, 0),
	(10, '2027-01-08', 'cardLoad', 'wallet', 300000, 0, 1),
	(1, '2027-01-08', 'transfer', 'wallet', 0, 200000, 0),
	(10, '2027-01-09', 'pay', 'card', 0, 54000, 0),
	(5, '2027-01-09', 'pay', 'card', 54000, 0, 1),
	(2, '2027-01-09', 'pay', 'wallet', 0, 412000, 0),
	(5, '2027-01-09', 'pay', 'wallet', 412000, 0, 1),
	(2, '2027-01-09', 'transfer', 'wallet', 0, 1000000, 0),
	(1, '2027-01-09', 'transfer', 'wallet', 1000000, 500000, 1),
	(5, '2027-01-10', 'payout', 'pharmacy', 0, 466000, 0),
	(72, '2027-01-10', 'topup', 'bankTransfer', 27500, 0, 1),
	(72, '2027-01-10', 'pay', 'wallet', 0, 27500, 0),
	(2, '2027-01-10', 'pay', 'wallet', 0, 54000, 0),
	(5, '2027-01-10', 'pay', 'wallet', 1982500, 0, 6),
	(73, '2027-01-10', 'topup', 'bankTransfer', 412000, 0, 1),
	(73, '2027-01-10', 'pay', 'wallet', 0, 412000, 0),
	(5, '2027-01-10', 'pay', 'bankCard', 128000, 0, 1),
	(74, '2027-01-10', 'topup', 'bankTransfer', 86000, 0, 1),
	(74, '2027-01-10', 'pay', 'wallet', 0, 86000, 0),
	(1, '2027-01-10', 'pay', 'wallet', 0, 163000, 0),
	(75, '2027-01-10', 'topup', 'bankTransfer', 1240000, 0, 1),
	(75, '2027-01-10', 'pay', 'wallet', 0, 1240000, 0);

INSERT INTO public.guides (id, title_vi, body_vi, title_en, body_en, slug, audience, "position") VALUES
	('f3d0d102-470f-4ce6-bad8-1f65e5568360', 'Thanh toán tại nhà thuốc', 'Quét mã tại quầy và xác nhận bằng mã PIN Token.

1. Ở mục Ví, chạm **Quét QR**.
2. Hướng máy ảnh vào mã Medivi hoặc VietQR của nhà thuốc. Bạn cũng có thể nhập mã nhà thuốc gồm 8 chữ số.
3. Nhập số tiền nếu mã chưa có sẵn.
4. Kiểm tra tên nhà thuốc và chọn ví, thẻ y tế hoặc thẻ ngân hàng.
5. Chạm **Thanh toán** và nhập mã PIN Token.

Biên lai có một mã giao dịch ngắn. Nhà thuốc cũng thấy đúng mã này trên màn hình của họ.

## Khi mất kết nối

Medivi tiếp tục kiểm tra giao dịch cho đến khi có kết quả, kể cả khi bạn đóng ứng dụng. Hãy chờ kết quả rồi mới trả bằng cách khác.

> Nếu ứng dụng báo đây không phải nhà thuốc đã đăng ký, mã đó thuộc một tài khoản ngân hàng thông thường. Hãy hỏi lại dược sĩ trước khi chuyển tiền.

## Trả nhầm số tiền?

Mở giao dịch trong sao kê và gửi góp ý ngay tại đó để chúng tôi biết bạn cần hỗ trợ giao dịch nào.', 'Pay at a pharmacy', 'Scan the code at the counter and confirm with your token PIN.

1. On the Wallet tab, tap **Pay QR**.
2. Point the camera at the pharmacy''s Medivi or VietQR code. You can also type its 8-digit pharmacy code.
3. Enter the amount, unless the code already has one.
4. Check the pharmacy''s name and choose your wallet, health card or bank card.
5. Tap **Pay** and enter your token PIN.

Your receipt has a short reference. The pharmacy sees the same reference on its own screen.

## If the connection drops

Medivi shows **Checking your payment** until it knows the result, even if you close the app. Wait for that result before you pay another way.

> If you see "Not a registered pharmacy", the code belongs to an ordinary bank account. Ask the pharmacist before you send money.

## Paid the wrong amount?

Open the payment in your statement and send us feedback from there, so that we know which payment you mean.', 'pay', 'customer', 10),
	('cabb0b49-4f0c-44a4-80cb-a875568ff723', 'Nạp tiền vào ví', 'Nạp miễn phí bằng thẻ ATM hoặc chuyển khoản ngân hàng.

## Chuyển khoản ngân hàng

1. Ở mục Ví, chạm **Nạp tiền** để xem tài khoản của Medivi và mã QR của bạn.
2. Trong ứng dụng ngân hàng, quét mã QR đó hoặc sao chép số tài khoản.
3. Ở nội dung chuyển khoản, **chỉ ghi số ví của bạn** để chúng tôi biết tiền của ai.
4. Chuyển tiền. Bạn sẽ nhận được thông báo khi tiền vào ví.

> Nhân viên Medivi đối soát từng khoản chuyển nên tiền không vào ví ngay. Nếu đang ở nhà thuốc, bạn hãy nạp bằng thẻ ngân hàng.

## Thẻ ngân hàng

1. Chạm **Nạp bằng thẻ ngân hàng** và nhập số tiền.
2. Xác nhận bằng mã PIN Token.
3. Nhập thông tin thẻ và mã OTP của ngân hàng trên trang thanh toán bảo mật.

## Quên ghi nội dung chuyển khoản?

Tiền của bạn không bị mất. Hãy mở **Thêm → Góp ý** và cho chúng tôi biết số tiền, thời gian và mã giao dịch của ngân hàng.', 'Top up your wallet', 'Use an ATM card or a bank transfer. Medivi charges no fee.

## By bank transfer

1. On the Wallet tab, tap **Top-up guide** to see Medivi''s bank account and your QR code.
2. In your banking app, scan that QR code, or copy the account number.
3. Write **only your wallet number** as the transfer note. It tells us whose money it is.
4. Send the transfer. You get a notification once we have added it to your wallet.

> Our staff check each transfer, so it is not instant. If you are at the pharmacy now, top up by bank card.

## By bank card

1. Tap **Top up by bank card** and enter the amount.
2. Confirm with your token PIN.
3. Enter your card details and the code from your bank on the secure payment page.

## Forgot the transfer note?

Your money is not lost. Open **More → Feedback** and tell us the amount, the time and your bank''s transaction number.', 'top-up', 'customer', 20),
	('805261ed-afeb-4bcb-bc4a-a46c4ebbd08b', 'Thanh toán bằng thẻ ngân hàng', 'Trả bằng thẻ ATM nội địa mà không cần nạp tiền vào ví.

1. Quét mã của nhà thuốc. Ở phần **Nguồn tiền**, chọn thẻ ngân hàng.
2. Xác nhận bằng mã PIN Token. Trang của cổng thanh toán thẻ quốc gia sẽ mở ra.
3. Nhập thông tin thẻ và mã OTP do ngân hàng gửi.

> Thẻ cần có số bắt đầu bằng 9704 và được bật thanh toán trực tuyến. Bạn có thể bật trong ứng dụng ngân hàng hoặc tại quầy giao dịch.

## Sổ thẻ của bạn

Sau lần thanh toán thành công đầu tiên, thẻ được lưu trong **Thêm → Sổ thẻ**. Lần sau bạn chỉ cần nhập mã OTP. Medivi không nhìn thấy và không lưu số thẻ đầy đủ. Bạn có thể xóa thẻ bất cứ lúc nào.

## Khi giao dịch đang chờ

- Nếu lỡ đóng trang thanh toán, hãy mở giao dịch trong sao kê để tiếp tục hoặc hủy.
- Giao dịch chưa hoàn tất sau 15 phút sẽ thất bại và thẻ không bị trừ tiền.
- Nếu ngân hàng trừ tiền sau khi giao dịch đã thất bại, chúng tôi cộng số tiền đó vào ví và thông báo cho bạn.', 'Pay with a bank card', 'Pay with a domestic ATM card, with no need to top up first.

1. Scan the pharmacy''s code. Under **Pay with**, choose a bank card.
2. Confirm with your token PIN. The national card gateway''s payment page opens.
3. Enter your card details and the code that your bank sends you.

> The card number must start with 9704, and the card must have online payments turned on. You can turn them on in your banking app or at a branch.

## Your card book

After the first successful payment, the card is saved under **More → Card book**. Next time you only enter your bank''s code. Medivi never sees or stores the full card number, and you can delete a card at any time.

## If the payment is pending

- If you closed the page too early, open the payment from your statement to continue or cancel it.
- A payment that you have not completed after 15 minutes fails, and your card is not charged.
- If your bank charges the card after the payment has failed, we add that money to your wallet and notify you.', 'bank-card', 'customer', 30),
	('d38dcd7e-7028-470d-b826-df2e74687b74', 'Chuyển tiền', 'Chuyển miễn phí đến ví, thẻ y tế, ngân hàng hoặc số CCCD.

1. Ở mục Ví, chạm **Chuyển tiền** và chọn nơi nhận.
2. Nhập số nhận tiền và kiểm tra tên người nhận.
3. Nhập số tiền. Số tiền được ghi lại bằng chữ để bạn dễ nhận ra khi thừa số 0.
4. Xem lại thông tin và xác nhận bằng mã PIN Token.

## Chuyển đến ngân hàng

Nếu ngân hàng phản hồi chậm, giao dịch sẽ ở trạng thái chờ. Bạn đừng chuyển lại: chúng tôi tiếp tục tra cứu và hoàn tiền vào ví nếu giao dịch thất bại.

## Chuyển đến số CCCD

Chúng tôi giữ tiền cho đến khi người nhận đăng nhập Medivi và được xác minh CCCD. Sau 7 ngày chưa có người nhận, tiền được hoàn về ví của bạn.

> Số CCCD không hiện tên người nhận, vì vậy hãy kiểm tra kỹ cả 12 chữ số.

## Hạn mức

Hạn mức mỗi giao dịch, mỗi ngày và mỗi tháng có trong **Thông tin ví**. Hạn mức ngày được tính lại từ 0 giờ, giờ Việt Nam. Số tiền tối thiểu là 1.000 ₫.', 'Send money', 'Send to a wallet, a health card, a bank or an ID number, for free.

1. On the Wallet tab, tap **Transfer** and choose where the money goes.
2. Enter the number and check the recipient''s name.
3. Enter the amount. It is repeated in words, so you notice an extra zero.
4. Review the details and confirm with your token PIN.

## To a bank

If the bank is slow, the transfer shows as pending. Do not send it again: we keep asking the bank, and refund your wallet if it fails.

## To an ID number

We hold the money until the recipient signs in to Medivi and has their ID card verified. If that does not happen within 7 days, it returns to your wallet.

> An ID number shows no name, so check all 12 digits carefully.

## Limits

Your limits per transaction, per day and per month are under **Wallet info**. The daily limit starts again at midnight, Vietnam time. The smallest amount is 1,000 ₫.', 'transfer', 'customer', 40),
	('3e9ddec9-5c00-4c3a-a006-6918db8014ac', 'Sử dụng thẻ y tế', 'Liên kết thẻ, nạp tiền và thanh toán chỉ với một chạm.

Thẻ có số dư riêng. Bạn cần điện thoại có NFC để đọc thẻ.

## Liên kết thẻ

1. Bật NFC và mở mục **Thẻ**.
2. Chọn liên kết thẻ và nhập mật khẩu thẻ gồm 6 chữ số. Mật khẩu đầu tiên được gửi qua SMS.
3. Xác nhận bằng mã PIN Token và áp thẻ vào mặt sau điện thoại cho đến khi hoàn tất.

Mỗi ví liên kết với một thẻ.

## Nạp và rút tiền

- **Nạp tiền** chuyển tiền từ ví sang thẻ.
- **Về ví** chuyển tiền từ thẻ về lại ví.
- **Rút tiền** chuyển tiền từ thẻ về tài khoản ngân hàng.
- Người thân ở xa có thể nạp giúp bằng **Chuyển tiền → Thẻ y tế** với số thẻ gồm 16 chữ số.

> Nhập sai mật khẩu 5 lần, thẻ sẽ bị khóa và chỉ Medivi mới mở lại được. Hãy nhắn cho chúng tôi tại Thêm → Góp ý.

## Bị mất thẻ?

Hủy liên kết ở mục Thẻ; thao tác này không cần có thẻ. Sau đó nhắn cho chúng tôi để khóa và cấp lại thẻ. Thẻ mới giữ nguyên số dư của bạn.', 'Use your health card', 'Link your card, load it and pay with a tap.

The card holds its own balance. You need a phone with NFC to read it.

## Link the card

1. Turn on NFC and open the **Card** tab.
2. Choose to link a card, and enter the 6-digit card password. The first password comes by SMS.
3. Confirm with your token PIN, and hold the card against the back of the phone until it is done.

A wallet links one card.

## Move money

- **Load** moves money from your wallet to the card.
- **To wallet** moves it back.
- **Withdraw** sends it to a bank account.
- Relatives can add money from anywhere with **Transfer → Health card** and the card''s 16-digit number.

> Five wrong passwords lock the card, and only Medivi can unlock it. Write to us under More → Feedback.

## Lost the card?

Unlink it on the Card tab; you do not need the card for that. Then write to us so that we can lock and replace it. The new card keeps your balance.', 'health-card', 'customer', 50),
	('d442b8d1-4020-4e81-af47-f39287b0eaa6', 'Giữ ví an toàn', 'Mã PIN Token 6 chữ số xác nhận mọi khoản chi của bạn.

> Không cho bất kỳ ai biết mã PIN hoặc mã gửi qua SMS. Nhân viên Medivi và dược sĩ không bao giờ hỏi các mã này.

## Cài đặt Token

1. Mở **Thêm → Token**.
2. Chọn 6 chữ số khó đoán, không dùng ngày sinh.
3. Bật xác nhận bằng khuôn mặt hoặc vân tay nếu bạn muốn.

## Nhập sai hoặc quên mã PIN

- Nhập sai 5 lần, Token sẽ bị khóa trong 30 phút. Tiền vẫn ở nguyên trong ví.
- Chạm **Quên mã PIN?** để đặt mã mới bằng mã xác thực gửi qua SMS.
- Trong 24 giờ sau đó, bạn chỉ có thể thanh toán cho nhà thuốc, tổng cộng tối đa 1.000.000 ₫. Giới hạn này bảo vệ bạn nếu số điện thoại bị chiếm đoạt.

## Bị mất điện thoại?

1. Đề nghị nhà mạng cấp lại SIM với số cũ.
2. Đăng nhập Medivi trên điện thoại khác. Máy bị mất sẽ bị đăng xuất ngay.
3. Cài đặt Token trên máy mới bằng mã PIN hiện tại.', 'Keep your wallet safe', 'Your 6-digit token PIN confirms every payment and transfer.

> Never tell anyone your PIN or a code that we send by SMS. Medivi staff and pharmacists never ask for them.

## Set up the token

1. Open **More → Token**.
2. Choose six digits that are hard to guess, and not your birthday.
3. If you like, turn on face or fingerprint confirmation.

## Wrong or forgotten PIN

- Five wrong PINs lock the token for 30 minutes. Your money stays in the wallet.
- Tap **Forgot PIN?** to set a new PIN with a code sent by SMS.
- For 24 hours after that, you can only pay pharmacies, up to 1,000,000 ₫ in total. This protects you if someone takes over your phone number.

## Lost your phone?

1. Ask your mobile carrier for a new SIM with your number.
2. Sign in to Medivi on another phone. The lost phone is signed out at once.
3. Set up the token on the new phone with your current PIN.', 'token', 'customer', 60),
	('d75df799-9681-4be8-94ea-5db1cae8b626', 'Đăng ký nhà thuốc', 'Có mặt trên bản đồ và nhận thanh toán bằng ví hoặc thẻ.

## Cần chuẩn bị

- Ảnh giấy đăng ký kinh doanh.
- Ảnh chứng chỉ hành nghề dược.
- Tài khoản ngân hàng nhận tiền và tên chủ tài khoản.

## Gửi hồ sơ

1. Đăng nhập bằng số điện thoại của chủ nhà thuốc và mở **Thêm → Đăng ký nhà thuốc**.
2. Nhập tên, địa chỉ và chọn vị trí. Dễ nhất là làm khi bạn đang ở nhà thuốc.
3. Thêm tài khoản nhận tiền và hai ảnh giấy tờ, rồi gửi hồ sơ.
4. Chúng tôi sẽ thông báo kết quả. Nếu hồ sơ chưa được duyệt, bạn sẽ thấy lý do và có thể sửa lại.

> Mỗi chi nhánh đăng ký riêng và có mã nhà thuốc 8 chữ số cùng mã QR riêng.', 'Register your pharmacy', 'Get on the map and accept wallets, health cards and bank cards.

## What to have ready

- A photo of the business registration.
- A photo of the pharmacy practice licence.
- The bank account that will receive your money, and its holder''s name.

## Apply

1. Sign in with the owner''s phone number and open **More → Register a pharmacy**.
2. Enter the name and address, and set the location. This is easiest while you are in the pharmacy.
3. Add the receiving account and both photos, then send the application.
4. We notify you of the result. If we cannot approve it, we say why, and you can correct it.

> Register each branch separately. Every branch gets its own 8-digit pharmacy code and QR code.', 'pharmacy-registration', 'pharmacy', 10),
	('30c1bf7a-d472-4bbc-b9d2-27ee21a4afc8', 'Nhận thanh toán', 'Đưa mã QR cho khách và chờ giao dịch hiện trên máy của bạn.

## Bằng mã in sẵn

Chia sẻ mã QR từ mục Nhà thuốc, in ra và đặt tại quầy. Khách quét mã và tự nhập số tiền.

## Bằng mã có sẵn số tiền

1. Ở mục Nhà thuốc, chạm **Tạo mã thu tiền**.
2. Nhập số tiền và đưa mã cho khách. Mã có thời hạn và chỉ thanh toán được một lần.
3. Chờ đến khi mã chuyển sang **Đã nhận**.

> Ảnh chụp biên lai có thể bị làm giả. Chỉ tin danh sách thanh toán của chính bạn và đối chiếu mã giao dịch khi nghi ngờ.

## Tra cứu thanh toán

Mục **Giao dịch** có một danh sách cho thẻ ngân hàng và một danh sách cho ví và thẻ y tế. Giao dịch thẻ ngân hàng chỉ hiện sau khi ngân hàng của khách xác nhận.', 'Take a payment', 'Show your QR code, and wait for the payment on your own screen.

## With your printed code

Share your QR code from the Pharmacy tab, print it and put it on the counter. The customer scans it and types the amount.

## With an exact amount

1. On the Pharmacy tab, tap **Request payment**.
2. Type the amount and show the code to the customer. It can be paid once, and it expires.
3. Wait until it turns to **Received**.

> A screenshot of a receipt can be forged. Trust only your own Payments list, and compare the reference if in doubt.

## Find a payment

**Payments** has one list for bank cards and one for wallets and health cards. A bank card payment appears only once the customer''s bank has confirmed it.', 'pharmacy-payments', 'pharmacy', 20),
	('ea32a196-324f-41d1-b3f1-307c166243c4', 'Chốt ngày và nhận tiền', 'Mỗi đêm, tiền bán hàng được chuyển về tài khoản của bạn.

## Đối soát trong ngày

1. Mở **Nhà thuốc → Giao dịch** và chọn ngày.
2. So tổng tiền với sổ sách của bạn. Một ngày kết thúc lúc 24 giờ, giờ Việt Nam.
3. Chạm **Xuất file** để có tệp mở được bằng Excel.

## Khi tiền về chậm hoặc chênh lệch

- Nếu ngân hàng xử lý chậm, khoản chuyển ở trạng thái chờ cho đến khi ngân hàng trả lời.
- Nếu ngân hàng từ chối, tiền vẫn là của bạn và được chuyển vào đêm kế tiếp. Hãy kiểm tra lại tài khoản nhận tiền.
- Nếu một khoản thanh toán được hoàn cho khách, số tiền đó được trừ vào lần chuyển tiếp theo.
- Khi nhà thuốc bị tạm ngưng, tiền được giữ lại và chưa chuyển.

> Số liệu không khớp? Mở Nhà thuốc → Khiếu nại và đính kèm giao dịch hoặc ảnh. Phản hồi của chúng tôi sẽ hiện tại đó.', 'Close the day and get paid', 'Every night, we send the day''s payments to your bank account.

## Check the day

1. Open **Pharmacy → Payments** and choose the dates.
2. Compare the total with your own records. A day ends at midnight, Vietnam time.
3. Tap **Export** for a file that opens in Excel.

## When a payout is different or late

- If the bank is slow, the payout stays pending until the bank answers.
- If the bank refuses it, the money stays yours and is sent with the next night''s payout. Check your receiving account.
- If a customer''s payment is reversed, that amount comes off your next payout.
- While a pharmacy is suspended, its payouts are held.

> Something does not add up? Open Pharmacy → Complaints and attach the payment or a photo. Our reply appears there.', 'pharmacy-payouts', 'pharmacy', 30),
	('af2c0df0-f830-4e37-9d2f-bdd94bfda350', 'Cập nhật hồ sơ và nhân viên', 'Cập nhật thông tin tại **Nhà thuốc → Hồ sơ**.

## Sửa hồ sơ

Thay đổi ở trạng thái **Chờ duyệt** cho đến khi được phê duyệt. Trong thời gian đó, nhà thuốc vẫn hiện trên bản đồ với thông tin cũ, khách vẫn thanh toán được và tiền vẫn về tài khoản đã duyệt.

## Nhân viên

- Thêm kế toán bằng số điện thoại. Mục Nhà thuốc sẽ hiện khi họ đăng nhập bằng số đó.
- Người làm ở nhiều chi nhánh có thể chuyển qua lại giữa các chi nhánh.
- Xóa nhân viên khi họ nghỉ việc. Họ mất quyền truy cập ngay lập tức.

> Chỉ chủ nhà thuốc mới đổi được tài khoản nhận tiền hoặc nhân viên, và phải nhập mã PIN Token. Mọi nhân viên đều được thông báo. Nếu nhận được thông báo bất thường, hãy gửi khiếu nại ngay.', 'Change your details and staff', 'Keep your details up to date under **Pharmacy → Profile**.

## Edit the profile

An edit shows as **Pending review** until we approve it. Meanwhile your pharmacy stays on the map with its approved details, customers can still pay, and payouts go to the approved account.

## Staff

- Add an accountant by phone number. The Pharmacy tab appears when they sign in with that number.
- Someone who works at several branches can switch between them.
- Remove people when they leave. They lose access at once.

> Only the owner can change the receiving account or the staff, with the token PIN. All staff are notified. If you did not expect such a notification, file a complaint straight away.', 'pharmacy-profile', 'pharmacy', 40);

INSERT INTO public.idempotency_keys (user_id, key, request_digest, transaction_id, created_at) VALUES
	('4d4bbba4-85a1-471f-964d-703794043f92', '902afcb3-7094-4aef-818e-3d418bf966bd', '\x6112f5391676b53765115494248f2ae21157945c1e7fb3b1327d78f10c7fbed2', 'eda47af3-da56-4d4d-b729-55722070261e', '2026-11-28 01:20:00.091623+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '0ca9ac34-1e58-47e3-8abc-58541bc9c9c7', '\x55cce7546ff6ac876265206ee663e3c770cd3b7f7cea52cd5c966b4341e47288', '9164270b-82ed-4a62-ab8b-bf2330bce422', '2026-11-30 02:15:00.107182+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', 'b6583475-88c6-4874-b2b7-a4b9201a1942', '\xe0a87e157ec851a6cb02f0f759d6e46b0f7c807bd59c0b6eae9a45cd1d018b47', '44d218a8-1b7b-446a-a036-7f1c1da79a0c', '2026-12-02 09:45:00.07526+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '0dbabd33-dff8-42f2-a9ad-4ba3fe666688', '\xa8f3bd395dab45b66b6e2b3c110c63cb9c7b6293c23194153e85a8eeeb53017f', '4313d339-a35c-4a20-9df9-72e80e002298', '2026-12-06 02:31:00.073285+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', '7ea85a38-aef9-469f-875f-cea747b4a4bc', '\x46a6372a76b07286f01620a46e11e0ff3dc37bcd174515bd93ce526725d1067d', '855cf056-d934-4c5e-91aa-1ba7ad963398', '2026-12-08 11:12:00.092619+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', '54a3f70e-64f0-4eec-bb48-2c5848c64179', '\xde7e92a218957af83ecff245c0224f65d4598fe99f48546aaf88be02385ca899', '9a980764-580a-4641-a4cb-5b8c2cc6e27b', '2026-12-10 12:20:00.090998+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', '59acbb3c-b210-4fd2-858d-0b7bfcb6a64d', '\x4e45f487166534a5bf8887d98c6c72b998af91a54177f565dd7954002ae77785', 'cabb9c88-208c-4f7d-b790-3343c95710e0', '2026-12-11 03:40:00.093212+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '2904a8a8-94c6-4eda-af58-94b983ebbef4', '\x8dffa1ac6fc5c79ffb765b3542ee6abf422ef92062e7d74852fe19247fbbadfa', 'aac1df19-74a7-49a0-a5f4-e59637bdbc19', '2026-12-13 00:55:00.0803+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '3e239990-a935-428e-9b26-f3fb50952717', '\xe25f79858a50a2dd9b963b134cf98025077f6531e7d9ea607116e342dd6e176e', '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', '2026-12-15 01:05:00.100828+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', 'ae64fefe-2c96-4607-a6de-94f5a764ef23', '\xf8ae76e3c2a8acdbf83de7cd13ad53d46ef6e8689f4f5126ddb6f22c1f28cfe7', 'a549a163-ccda-4172-8890-ee82e0219ac8', '2026-12-17 08:08:00.065181+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '100eb9a0-b8e5-4b51-8243-a45deab2beeb', '\xf7b15f491959e487eff4b64a528388b23cd59081763dff1a3ff4647d2b7fb45d', '878221be-eef9-41c4-85ae-d30b089b2a9f', '2026-12-19 02:48:00.09194+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '30008a67-413c-48ce-9b2d-2b624cb96d6e', '\xb1103c37b53e7245d36b2c20ed423c0c092ea5587e5daa84f3130bd1b2535858', '485435be-d372-4ba3-b668-a81cb38a5e5c', '2026-12-22 03:26:00.041971+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '1432d467-a2ff-48ea-9d74-03c14769a160', '\xe8c22028da1cacfc7aeba8953991b4f02eb6a05ce5676dc85c6a1e3128936b03', 'fb7d36d7-a41e-488c-a3f2-f14ab86fd762', '2026-12-24 09:22:00.111122+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', '3794a9d9-e4f1-40c1-b457-3c7a34dba355', '\x37645a2f37a63e3508d7bf08df81f35bce4c6f92c11a76b82ba62048510b6736', 'e977d5d2-70d3-427e-85bf-8fb18ddfdb75', '2026-12-26 12:40:00.041974+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '19991254-7261-46a4-97df-fe3825504d62', '\x6112f5391676b53765115494248f2ae21157945c1e7fb3b1327d78f10c7fbed2', 'ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', '2026-12-28 01:14:00.041334+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '57687f8c-0f70-4ee3-9f50-07e906c3996f', '\xcfbaec58fdc6dc403550e93fdce9c03077594f7377b49d5446702d7e54439545', '39e1cb1d-d52a-4a8e-ba29-f558b9a45066', '2026-12-30 02:48:00.07701+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '0bda03e3-a8f9-47d1-af62-79981279aec6', '\x8c260ee1d0f0b01d0f8d0f767f3e07b12749b9f1d2eb9904b7eb0b8f1a0413a5', 'c71decf0-8548-4730-943b-f9d6d6ff29a8', '2026-12-30 08:32:00.062312+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '36761c4b-2b2b-477e-99cf-3238bfe22fc0', '\x1025f4b161ffefc11f9eab7549e8cedcae5cd9f1bd53a491984a256f1b70e85f', 'ca3fa9b6-77e0-434b-b2ed-b2e969e0b0a9', '2027-01-01 04:03:00.046512+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', 'e45603ef-458d-414f-8f4d-ee3ee73a4221', '\x4fc2e7e14901ac987b5ac3de7fe6801928bdcbab696baf4cf2ec097e41269f5f', 'eec2ab14-6e02-4fc5-a3eb-5920f964b29d', '2027-01-03 13:05:00.086143+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '2e681427-2c8a-4741-8be9-a6913783bf5d', '\xe3f859768ff50cd4a5da218d4d2275a1748ab171a30ddf028fe862848ba2c11c', 'f559179d-bfd9-4ff0-b7e0-bae00640253a', '2027-01-06 10:51:00.068186+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '87ea58b8-17ac-4161-affc-90ed037a7428', '\x49bab3f2479f99f9ca759a047afcb1835ae21ac97c46a1ee56480384af4f8277', '0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', '2027-01-07 00:58:00.0636+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '1958b385-0c1d-416e-9b6d-a90bad3e0091', '\xbadcafba191e79f6fd117250865f680cfa4e6461a1098b4959587fb077f2aed7', '32f08aa8-9c3c-4680-98cd-62214fbff325', '2027-01-08 01:30:00.102896+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '258c4941-9252-4cf1-9198-d8ae80a925c9', '\x272fcc19195411a0a7c209a01169e22b4ae668e27ac1d96e2249b63aa3d6247e', 'c9e82e60-30dc-4051-8e33-7a7628b70195', '2027-01-08 03:37:00.095978+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', '2a3ffe1c-57b3-4f5e-8740-7d24fbbfd223', '\x7ed670af6c2d40ea6f3723bdea10f3b5285956a445e18267af35a8ed1240f957', '4a75c621-c773-4fa9-be08-0bf52e96e10f', '2027-01-09 02:04:00.092677+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', 'fbb8a545-c12a-45a9-8602-ccfd1fa0dfe1', '\x7b798c1a0a6c55a8302f3019e3da35ebe9fc36d1df5ed74253fadeae165f14d0', 'a655028b-4a25-4289-964d-ef7138723154', '2027-01-09 07:05:00.105254+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'd4f363ba-9347-4031-a7bb-c886b96c59e3', '\xa42ba24a533ad59755bc9e4dd7f671b97cb8802948033fb8b7e557dc71158b23', 'f417e10d-81ab-4139-807a-a7621f635821', '2027-01-09 10:20:00.057517+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'b7c5b6af-9d24-4a1d-8846-902d86cb2cfe', '\x21025ca53adcafb4e77df2ea357c652bf0c0438aba89fcadf35b0b225f068e6c', '6c11cb70-9cb7-4239-a2bc-83d4ba845570', '2027-01-09 13:40:00.069956+00'),
	('8873ae9c-9940-40c4-aa87-c544172be620', '9ce2e3a8-a26c-42b1-945a-5b2feca8bfce', '\x5978df083d3712de73bcbca59335d3ec3b4919d9b20ac76d1218bb877412aa83', 'adc4610f-af25-4e9e-84fd-b332930d40a8', '2027-01-09 23:31:00.124533+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', '4a26b665-f8bf-4175-ae15-c9ce6a6057ac', '\x66290014c5d4b9d6091c647060b64f1d9bec18b2650a28b66d432cbfdeefcaa0', 'f090499e-517c-46a4-a396-e87acc1690d4', '2027-01-09 23:47:00.051055+00'),
	('6d5c0e23-5fad-4939-910f-0fe232e7c5c4', 'a5e0b3a1-f0a5-4406-a63a-557c8ee81f34', '\xa42ba24a533ad59755bc9e4dd7f671b97cb8802948033fb8b7e557dc71158b23', 'daf3754b-143f-4165-9820-d3dc4fdf8564', '2027-01-09 23:58:00.132398+00'),
	('1bf836df-8ac6-4ee5-92dc-3f5a65ecdeb1', '52787413-e768-4a20-8d5c-f52e072954ee', '\x2b99a1e22fea576a7d637e803cb6ad06632518523d34eeb6c4fbd936581dfdb0', '9a2b31ed-c533-4256-967d-17b7dfa7d456', '2027-01-10 00:04:00.128756+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', 'ab5b6fde-cf38-4cf5-9323-16dca44cdddb', '\x038330b104d334bed9bb53127ad66fad09cc37927e2c5717189daee5d9ce1dd5', 'f23f7077-bb38-4700-a6d4-cc36dc602dbf', '2027-01-10 00:12:00.067362+00'),
	('44ffe0ea-53d9-4415-ac47-cad26adbbfed', '9b5eac2d-42ac-4cb1-bf34-325f29cc064d', '\x1727c1455000fafe248246a58784bac5a161d4d5b0e2a81a4f4bbd6ac9b8b416', 'b6692c7f-42c7-4470-ae53-1af10184cd13', '2027-01-10 00:26:00.107034+00');

INSERT INTO public.ledger_entries (id, transaction_id, posting, account_id, system_account, amount, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '6b8b624f-e74a-4163-9bd1-070299916933', 'settlement', NULL, 'collection', -3000000, '2026-11-26 02:02:00.003181+00'),
	(2, '6b8b624f-e74a-4163-9bd1-070299916933', 'settlement', 1, NULL, 3000000, '2026-11-26 02:02:00.003181+00'),
	(3, 'bf813470-51fe-4ad7-a20d-39988b2d8be0', 'settlement', NULL, 'collection', -12000000, '2026-11-26 03:15:00.001686+00'),
	(4, 'bf813470-51fe-4ad7-a20d-39988b2d8be0', 'settlement', 2, NULL, 12000000, '2026-11-26 03:15:00.001686+00'),
	(5, 'a8866dfe-47ed-45ea-9ef1-c4e24ddcb872', 'settlement', NULL, 'collection', -1500000, '2026-11-26 04:30:00.001379+00'),
	(6, 'a8866dfe-47ed-45ea-9ef1-c4e24ddcb872', 'settlement', 3, NULL, 1500000, '2026-11-26 04:30:00.001379+00'),
	(7, '11dedf3c-abaa-4dd5-ba67-6821eda00e4c', 'settlement', NULL, 'collection', -1000000, '2026-11-26 07:05:00.002171+00'),
	(8, '11dedf3c-abaa-4dd5-ba67-6821eda00e4c', 'settlement', 4, NULL, 1000000, '2026-11-26 07:05:00.002171+00'),
	(9, 'eda47af3-da56-4d4d-b729-55722070261e', 'settlement', 1, NULL, -245000, '2026-11-28 01:20:00.075625+00'),
	(10, 'eda47af3-da56-4d4d-b729-55722070261e', 'settlement', 5, NULL, 245000, '2026-11-28 01:20:00.075625+00'),
	(11, '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', 'hold', 5, NULL, -245000, '2026-11-28 17:20:00.028389+00'),
	(12, '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', 'hold', NULL, 'holds', 245000, '2026-11-28 17:20:00.028389+00'),
	(13, '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', 'settlement', NULL, 'holds', -245000, '2026-11-28 17:20:00.085188+00'),
	(14, '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', 'settlement', NULL, 'bankPayouts', 245000, '2026-11-28 17:20:00.085188+00'),
	(15, '9164270b-82ed-4a62-ab8b-bf2330bce422', 'settlement', 1, NULL, -500000, '2026-11-30 02:15:00.08961+00'),
	(16, '9164270b-82ed-4a62-ab8b-bf2330bce422', 'settlement', 10, NULL, 500000, '2026-11-30 02:15:00.08961+00'),
	(17, '44d218a8-1b7b-446a-a036-7f1c1da79a0c', 'settlement', 1, NULL, -58000, '2026-12-02 09:45:00.068224+00'),
	(18, '44d218a8-1b7b-446a-a036-7f1c1da79a0c', 'settlement', 7, NULL, 58000, '2026-12-02 09:45:00.068224+00'),
	(19, '56ce27e1-6dbc-4b84-a092-16e1bde24a6c', 'hold', 7, NULL, -58000, '2026-12-02 17:20:00.021683+00'),
	(20, '56ce27e1-6dbc-4b84-a092-16e1bde24a6c', 'hold', NULL, 'holds', 58000, '2026-12-02 17:20:00.021683+00'),
	(21, '56ce27e1-6dbc-4b84-a092-16e1bde24a6c', 'settlement', NULL, 'holds', -58000, '2026-12-02 17:20:00.065383+00'),
	(22, '56ce27e1-6dbc-4b84-a092-16e1bde24a6c', 'settlement', NULL, 'bankPayouts', 58000, '2026-12-02 17:20:00.065383+00'),
	(23, '4313d339-a35c-4a20-9df9-72e80e002298', 'settlement', 1, NULL, -132000, '2026-12-06 02:31:00.065866+00'),
	(24, '4313d339-a35c-4a20-9df9-72e80e002298', 'settlement', 8, NULL, 132000, '2026-12-06 02:31:00.065866+00'),
	(25, '62c45163-6b6d-41fd-b09b-41b196c1fdb8', 'hold', 8, NULL, -132000, '2026-12-06 17:20:00.01243+00'),
	(26, '62c45163-6b6d-41fd-b09b-41b196c1fdb8', 'hold', NULL, 'holds', 132000, '2026-12-06 17:20:00.01243+00'),
	(27, '62c45163-6b6d-41fd-b09b-41b196c1fdb8', 'settlement', NULL, 'holds', -132000, '2026-12-06 17:20:00.042416+00'),
	(28, '62c45163-6b6d-41fd-b09b-41b196c1fdb8', 'settlement', NULL, 'bankPayouts', 132000, '2026-12-06 17:20:00.042416+00'),
	(29, '855cf056-d934-4c5e-91aa-1ba7ad963398', 'settlement', 2, NULL, -96000, '2026-12-08 11:12:00.080939+00'),
	(30, '855cf056-d934-4c5e-91aa-1ba7ad963398', 'settlement', 5, NULL, 96000, '2026-12-08 11:12:00.080939+00'),
	(31, '6aa9f248-690d-4eef-90b5-28db0147d201', 'hold', 5, NULL, -96000, '2026-12-08 17:20:00.0148+00'),
	(32, '6aa9f248-690d-4eef-90b5-28db0147d201', 'hold', NULL, 'holds', 96000, '2026-12-08 17:20:00.0148+00'),
	(33, '6aa9f248-690d-4eef-90b5-28db0147d201', 'settlement', NULL, 'holds', -96000, '2026-12-08 17:20:00.067809+00'),
	(34, '6aa9f248-690d-4eef-90b5-28db0147d201', 'settlement', NULL, 'bankPayouts', 96000, '2026-12-08 17:20:00.067809+00'),
	(35, '9a980764-580a-4641-a4cb-5b8c2cc6e27b', 'settlement', 2, NULL, -1500000, '2026-12-10 12:20:00.077948+00'),
	(36, '9a980764-580a-4641-a4cb-5b8c2cc6e27b', 'settlement', 1, NULL, 1500000, '2026-12-10 12:20:00.077948+00'),
	(37, 'cabb9c88-208c-4f7d-b790-3343c95710e0', 'settlement', 2, NULL, -200000, '2026-12-11 03:40:00.086513+00'),
	(38, 'cabb9c88-208c-4f7d-b790-3343c95710e0', 'settlement', 11, NULL, 200000, '2026-12-11 03:40:00.086513+00'),
	(39, 'aac1df19-74a7-49a0-a5f4-e59637bdbc19', 'settlement', 1, NULL, -310500, '2026-12-13 00:55:00.071407+00'),
	(40, 'aac1df19-74a7-49a0-a5f4-e59637bdbc19', 'settlement', 5, NULL, 310500, '2026-12-13 00:55:00.071407+00'),
	(41, '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', 'hold', 5, NULL, -310500, '2026-12-13 17:20:00.01747+00'),
	(42, '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', 'hold', NULL, 'holds', 310500, '2026-12-13 17:20:00.01747+00'),
	(43, '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', 'settlement', NULL, 'holds', -310500, '2026-12-13 17:20:00.060282+00'),
	(44, '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', 'settlement', NULL, 'bankPayouts', 310500, '2026-12-13 17:20:00.060282+00'),
	(45, '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', 'settlement', 10, NULL, -128000, '2026-12-15 01:05:00.088545+00'),
	(46, '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', 'settlement', 5, NULL, 128000, '2026-12-15 01:05:00.088545+00'),
	(47, '44a3b6dc-565e-4745-a682-870c7f335dac', 'hold', 5, NULL, -128000, '2026-12-15 17:20:00.020363+00'),
	(48, '44a3b6dc-565e-4745-a682-870c7f335dac', 'hold', NULL, 'holds', 128000, '2026-12-15 17:20:00.020363+00'),
	(49, '44a3b6dc-565e-4745-a682-870c7f335dac', 'settlement', NULL, 'holds', -128000, '2026-12-15 17:20:00.060326+00'),
	(50, '44a3b6dc-565e-4745-a682-870c7f335dac', 'settlement', NULL, 'bankPayouts', 128000, '2026-12-15 17:20:00.060326+00'),
	(51, 'a549a163-ccda-4172-8890-ee82e0219ac8', 'settlement', 1, NULL, -41000, '2026-12-17 08:08:00.059594+00'),
	(52, 'a549a163-ccda-4172-8890-ee82e0219ac8', 'settlement', 7, NULL, 41000, '2026-12-17 08:08:00.059594+00'),
	(53, 'f80476c7-579c-4919-aac2-7dc67e3eb3e4', 'hold', 7, NULL, -41000, '2026-12-17 17:20:00.013005+00'),
	(54, 'f80476c7-579c-4919-aac2-7dc67e3eb3e4', 'hold', NULL, 'holds', 41000, '2026-12-17 17:20:00.013005+00'),
	(55, 'f80476c7-579c-4919-aac2-7dc67e3eb3e4', 'settlement', NULL, 'holds', -41000, '2026-12-17 17:20:00.05297+00'),
	(56, 'f80476c7-579c-4919-aac2-7dc67e3eb3e4', 'settlement', NULL, 'bankPayouts', 41000, '2026-12-17 17:20:00.05297+00'),
	(57, '878221be-eef9-41c4-85ae-d30b089b2a9f', 'hold', 1, NULL, -300000, '2026-12-19 02:48:00.087643+00'),
	(58, '878221be-eef9-41c4-85ae-d30b089b2a9f', 'hold', NULL, 'holds', 300000, '2026-12-19 02:48:00.087643+00'),
	(59, '878221be-eef9-41c4-85ae-d30b089b2a9f', 'settlement', NULL, 'holds', -300000, '2026-12-19 02:48:00.12548+00'),
	(60, '878221be-eef9-41c4-85ae-d30b089b2a9f', 'settlement', NULL, 'bankPayouts', 300000, '2026-12-19 02:48:00.12548+00'),
	(61, 'b2768a68-6166-4f22-8d8c-dec67b86633f', 'settlement', NULL, 'cardGateway', -368000, '2026-12-19 02:48:00.024902+00'),
	(62, 'b2768a68-6166-4f22-8d8c-dec67b86633f', 'settlement', 5, NULL, 368000, '2026-12-19 02:48:00.024902+00'),
	(63, 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', 'hold', 5, NULL, -368000, '2026-12-19 17:20:00.009065+00'),
	(64, 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', 'hold', NULL, 'holds', 368000, '2026-12-19 17:20:00.009065+00'),
	(65, 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', 'settlement', NULL, 'holds', -368000, '2026-12-19 17:20:00.03545+00'),
	(66, 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', 'settlement', NULL, 'bankPayouts', 368000, '2026-12-19 17:20:00.03545+00'),
	(67, 'a16af4fa-96cb-4d28-99e8-91d18831f7de', 'settlement', NULL, 'collection', -2000000, '2026-12-21 01:41:00.001066+00'),
	(68, 'a16af4fa-96cb-4d28-99e8-91d18831f7de', 'settlement', 1, NULL, 2000000, '2026-12-21 01:41:00.001066+00'),
	(69, '485435be-d372-4ba3-b668-a81cb38a5e5c', 'settlement', 1, NULL, -420000, '2026-12-22 03:26:00.03805+00'),
	(70, '485435be-d372-4ba3-b668-a81cb38a5e5c', 'settlement', 8, NULL, 420000, '2026-12-22 03:26:00.03805+00'),
	(71, '6c0e3683-e187-40fe-a52a-3b90a501e7a2', 'hold', 8, NULL, -420000, '2026-12-22 17:20:00.007657+00'),
	(72, '6c0e3683-e187-40fe-a52a-3b90a501e7a2', 'hold', NULL, 'holds', 420000, '2026-12-22 17:20:00.007657+00'),
	(73, '6c0e3683-e187-40fe-a52a-3b90a501e7a2', 'settlement', NULL, 'holds', -420000, '2026-12-22 17:20:00.033679+00'),
	(74, '6c0e3683-e187-40fe-a52a-3b90a501e7a2', 'settlement', NULL, 'bankPayouts', 420000, '2026-12-22 17:20:00.033679+00'),
	(75, 'fb7d36d7-a41e-488c-a3f2-f14ab86fd762', 'settlement', 10, NULL, -50000, '2026-12-24 09:22:00.105972+00'),
	(76, 'fb7d36d7-a41e-488c-a3f2-f14ab86fd762', 'settlement', 1, NULL, 50000, '2026-12-24 09:22:00.105972+00'),
	(77, 'e977d5d2-70d3-427e-85bf-8fb18ddfdb75', 'settlement', 2, NULL, -175000, '2026-12-26 12:40:00.039031+00'),
	(78, 'e977d5d2-70d3-427e-85bf-8fb18ddfdb75', 'settlement', 7, NULL, 175000, '2026-12-26 12:40:00.039031+00'),
	(79, 'a58410b2-88d6-4a18-8e81-57faf080f2e2', 'hold', 7, NULL, -175000, '2026-12-26 17:20:00.008322+00'),
	(80, 'a58410b2-88d6-4a18-8e81-57faf080f2e2', 'hold', NULL, 'holds', 175000, '2026-12-26 17:20:00.008322+00'),
	(81, 'a58410b2-88d6-4a18-8e81-57faf080f2e2', 'settlement', NULL, 'holds', -175000, '2026-12-26 17:20:00.030696+00'),
	(82, 'a58410b2-88d6-4a18-8e81-57faf080f2e2', 'settlement', NULL, 'bankPayouts', 175000, '2026-12-26 17:20:00.030696+00'),
	(83, 'ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', 'settlement', 1, NULL, -245000, '2026-12-28 01:14:00.037889+00'),
	(84, 'ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', 'settlement', 5, NULL, 245000, '2026-12-28 01:14:00.037889+00'),
	(85, 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', 'hold', 5, NULL, -245000, '2026-12-28 17:20:00.007948+00'),
	(86, 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', 'hold', NULL, 'holds', 245000, '2026-12-28 17:20:00.007948+00'),
	(87, 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', 'settlement', NULL, 'holds', -245000, '2026-12-28 17:20:00.033437+00'),
	(88, 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', 'settlement', NULL, 'bankPayouts', 245000, '2026-12-28 17:20:00.033437+00'),
	(89, '39e1cb1d-d52a-4a8e-ba29-f558b9a45066', 'settlement', 10, NULL, -86000, '2026-12-30 02:48:00.071512+00'),
	(90, '39e1cb1d-d52a-4a8e-ba29-f558b9a45066', 'settlement', 7, NULL, 86000, '2026-12-30 02:48:00.071512+00'),
	(91, 'c71decf0-8548-4730-943b-f9d6d6ff29a8', 'settlement', 1, NULL, -200000, '2026-12-30 08:32:00.046233+00'),
	(92, 'c71decf0-8548-4730-943b-f9d6d6ff29a8', 'settlement', 11, NULL, 200000, '2026-12-30 08:32:00.046233+00'),
	(93, 'ae8c2a54-1a17-4da8-8769-44d2e01b797a', 'settlement', NULL, 'cardGateway', -300000, '2026-12-30 13:05:00.027067+00'),
	(94, 'ae8c2a54-1a17-4da8-8769-44d2e01b797a', 'settlement', 1, NULL, 300000, '2026-12-30 13:05:00.027067+00'),
	(95, '35c270a8-dcf7-4e16-91e3-3375f8cda28d', 'hold', 7, NULL, -86000, '2026-12-30 17:20:00.009578+00'),
	(96, '35c270a8-dcf7-4e16-91e3-3375f8cda28d', 'hold', NULL, 'holds', 86000, '2026-12-30 17:20:00.009578+00'),
	(97, '35c270a8-dcf7-4e16-91e3-3375f8cda28d', 'settlement', NULL, 'holds', -86000, '2026-12-30 17:20:00.030464+00'),
	(98, '35c270a8-dcf7-4e16-91e3-3375f8cda28d', 'settlement', NULL, 'bankPayouts', 86000, '2026-12-30 17:20:00.030464+00'),
	(99, 'ca3fa9b6-77e0-434b-b2ed-b2e969e0b0a9', 'settlement', 1, NULL, -27500, '2027-01-01 04:03:00.042769+00'),
	(100, 'ca3fa9b6-77e0-434b-b2ed-b2e969e0b0a9', 'settlement', 8, NULL, 27500, '2027-01-01 04:03:00.042769+00'),
	(101, '140aa83d-3165-4ba1-bf6c-e6e1777f699b', 'hold', 8, NULL, -27500, '2027-01-01 17:20:00.007341+00'),
	(102, '140aa83d-3165-4ba1-bf6c-e6e1777f699b', 'hold', NULL, 'holds', 27500, '2027-01-01 17:20:00.007341+00'),
	(103, '140aa83d-3165-4ba1-bf6c-e6e1777f699b', 'settlement', NULL, 'holds', -27500, '2027-01-01 17:20:00.031392+00'),
	(104, '140aa83d-3165-4ba1-bf6c-e6e1777f699b', 'settlement', NULL, 'bankPayouts', 27500, '2027-01-01 17:20:00.031392+00'),
	(105, 'eec2ab14-6e02-4fc5-a3eb-5920f964b29d', 'settlement', 1, NULL, -150000, '2027-01-03 13:05:00.08165+00'),
	(106, 'eec2ab14-6e02-4fc5-a3eb-5920f964b29d', 'settlement', 2, NULL, 150000, '2027-01-03 13:05:00.08165+00'),
	(107, '1bf19dde-cafd-4803-bc81-76166f12a492', 'settlement', NULL, 'cardGateway', -520000, '2027-01-04 11:34:00.018149+00'),
	(108, '1bf19dde-cafd-4803-bc81-76166f12a492', 'settlement', 5, NULL, 520000, '2027-01-04 11:34:00.018149+00'),
	(109, '1f7c76c0-4931-4012-aec4-13d8bd2a6683', 'hold', 5, NULL, -520000, '2027-01-04 17:20:00.019231+00'),
	(110, '1f7c76c0-4931-4012-aec4-13d8bd2a6683', 'hold', NULL, 'holds', 520000, '2027-01-04 17:20:00.019231+00'),
	(111, '1f7c76c0-4931-4012-aec4-13d8bd2a6683', 'settlement', NULL, 'holds', -520000, '2027-01-04 17:20:00.063039+00'),
	(112, '1f7c76c0-4931-4012-aec4-13d8bd2a6683', 'settlement', NULL, 'bankPayouts', 520000, '2027-01-04 17:20:00.063039+00'),
	(113, '7cc5b38c-a5a1-4e68-93d6-0fbf20895e14', 'settlement', NULL, 'collection', -500000, '2027-01-06 03:02:00.001114+00'),
	(114, '7cc5b38c-a5a1-4e68-93d6-0fbf20895e14', 'settlement', 1, NULL, 500000, '2027-01-06 03:02:00.001114+00'),
	(115, 'f559179d-bfd9-4ff0-b7e0-bae00640253a', 'settlement', 1, NULL, -72500, '2027-01-06 10:51:00.056875+00'),
	(116, 'f559179d-bfd9-4ff0-b7e0-bae00640253a', 'settlement', 7, NULL, 72500, '2027-01-06 10:51:00.056875+00'),
	(117, '7a79bc46-8042-44a7-aed8-2b679f090c5f', 'hold', 7, NULL, -72500, '2027-01-06 17:20:00.010159+00'),
	(118, '7a79bc46-8042-44a7-aed8-2b679f090c5f', 'hold', NULL, 'holds', 72500, '2027-01-06 17:20:00.010159+00'),
	(119, '7a79bc46-8042-44a7-aed8-2b679f090c5f', 'settlement', NULL, 'holds', -72500, '2027-01-06 17:20:00.051227+00'),
	(120, '7a79bc46-8042-44a7-aed8-2b679f090c5f', 'settlement', NULL, 'bankPayouts', 72500, '2027-01-06 17:20:00.051227+00'),
	(121, '0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', 'hold', 1, NULL, -250000, '2027-01-07 00:58:00.059201+00'),
	(122, '0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', 'hold', NULL, 'holds', 250000, '2027-01-07 00:58:00.059201+00'),
	(123, '0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', 'refund', NULL, 'holds', -250000, '2027-01-07 00:58:00.095493+00'),
	(124, '0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', 'refund', 1, NULL, 250000, '2027-01-07 00:58:00.095493+00'),
	(125, '32f08aa8-9c3c-4680-98cd-62214fbff325', 'settlement', 1, NULL, -300000, '2027-01-08 01:30:00.093862+00'),
	(126, '32f08aa8-9c3c-4680-98cd-62214fbff325', 'settlement', 10, NULL, 300000, '2027-01-08 01:30:00.093862+00'),
	(127, 'c9e82e60-30dc-4051-8e33-7a7628b70195', 'hold', 1, NULL, -200000, '2027-01-08 03:37:00.092987+00'),
	(128, 'c9e82e60-30dc-4051-8e33-7a7628b70195', 'hold', NULL, 'holds', 200000, '2027-01-08 03:37:00.092987+00'),
	(129, '4a75c621-c773-4fa9-be08-0bf52e96e10f', 'settlement', 10, NULL, -54000, '2027-01-09 02:04:00.077907+00'),
	(130, '4a75c621-c773-4fa9-be08-0bf52e96e10f', 'settlement', 5, NULL, 54000, '2027-01-09 02:04:00.077907+00'),
	(131, 'a655028b-4a25-4289-964d-ef7138723154', 'hold', 1, NULL, -500000, '2027-01-09 07:05:00.095218+00'),
	(132, 'a655028b-4a25-4289-964d-ef7138723154', 'hold', NULL, 'holds', 500000, '2027-01-09 07:05:00.095218+00'),
	(133, 'a655028b-4a25-4289-964d-ef7138723154', 'settlement', NULL, 'holds', -500000, '2027-01-09 07:05:00.134774+00'),
	(134, 'a655028b-4a25-4289-964d-ef7138723154', 'settlement', NULL, 'bankPayouts', 500000, '2027-01-09 07:05:00.134774+00'),
	(135, 'f417e10d-81ab-4139-807a-a7621f635821', 'settlement', 2, NULL, -412000, '2027-01-09 10:20:00.054505+00'),
	(136, 'f417e10d-81ab-4139-807a-a7621f635821', 'settlement', 5, NULL, 412000, '2027-01-09 10:20:00.054505+00'),
	(137, '6c11cb70-9cb7-4239-a2bc-83d4ba845570', 'settlement', 2, NULL, -1000000, '2027-01-09 13:40:00.056064+00'),
	(138, '6c11cb70-9cb7-4239-a2bc-83d4ba845570', 'settlement', 1, NULL, 1000000, '2027-01-09 13:40:00.056064+00'),
	(139, 'a2b26013-8d00-49f2-8277-bf96cbe93754', 'hold', 5, NULL, -466000, '2027-01-09 17:20:00.00985+00'),
	(140, 'a2b26013-8d00-49f2-8277-bf96cbe93754', 'hold', NULL, 'holds', 466000, '2027-01-09 17:20:00.00985+00'),
	(141, 'a2b26013-8d00-49f2-8277-bf96cbe93754', 'settlement', NULL, 'holds', -466000, '2027-01-09 17:20:00.038455+00'),
	(142, 'a2b26013-8d00-49f2-8277-bf96cbe93754', 'settlement', NULL, 'bankPayouts', 466000, '2027-01-09 17:20:00.038455+00'),
	(143, 'cca8b5ce-14fc-409b-8656-726e9578eed8', 'settlement', NULL, 'collection', -27500, '2027-01-09 23:31:00.058827+00'),
	(144, 'cca8b5ce-14fc-409b-8656-726e9578eed8', 'settlement', 72, NULL, 27500, '2027-01-09 23:31:00.058827+00'),
	(145, 'adc4610f-af25-4e9e-84fd-b332930d40a8', 'settlement', 72, NULL, -27500, '2027-01-09 23:31:00.119487+00'),
	(146, 'adc4610f-af25-4e9e-84fd-b332930d40a8', 'settlement', 5, NULL, 27500, '2027-01-09 23:31:00.119487+00'),
	(147, 'f090499e-517c-46a4-a396-e87acc1690d4', 'settlement', 2, NULL, -54000, '2027-01-09 23:47:00.04734+00'),
	(148, 'f090499e-517c-46a4-a396-e87acc1690d4', 'settlement', 5, NULL, 54000, '2027-01-09 23:47:00.04734+00'),
	(149, '67e450eb-45b2-460c-89d6-8e88feb66f20', 'settlement', NULL, 'collection', -412000, '2027-01-09 23:58:00.07053+00'),
	(150, '67e450eb-45b2-460c-89d6-8e88feb66f20', 'settlement', 73, NULL, 412000, '2027-01-09 23:58:00.07053+00'),
	(151, 'daf3754b-143f-4165-9820-d3dc4fdf8564', 'settlement', 73, NULL, -412000, '2027-01-09 23:58:00.127591+00'),
	(152, 'daf3754b-143f-4165-9820-d3dc4fdf8564', 'settlement', 5, NULL, 412000, '2027-01-09 23:58:00.127591+00'),
	(153, '24ffe0a7-e5d9-4978-81bf-df38f9991564', 'settlement', NULL, 'cardGateway', -128000, '2027-01-09 23:58:00.021745+00'),
	(154, '24ffe0a7-e5d9-4978-81bf-df38f9991564', 'settlement', 5, NULL, 128000, '2027-01-09 23:58:00.021745+00'),
	(155, '91ecefb4-dd8a-41c2-ba6d-5588cb0ad0d9', 'settlement', NULL, 'collection', -86000, '2027-01-10 00:04:00.053749+00'),
	(156, '91ecefb4-dd8a-41c2-ba6d-5588cb0ad0d9', 'settlement', 74, NULL, 86000, '2027-01-10 00:04:00.053749+00'),
	(157, '9a2b31ed-c533-4256-967d-17b7dfa7d456', 'settlement', 74, NULL, -86000, '2027-01-10 00:04:00.123446+00'),
	(158, '9a2b31ed-c533-4256-967d-17b7dfa7d456', 'settlement', 5, NULL, 86000, '2027-01-10 00:04:00.123446+00'),
	(159, 'f23f7077-bb38-4700-a6d4-cc36dc602dbf', 'settlement', 1, NULL, -163000, '2027-01-10 00:12:00.063717+00'),
	(160, 'f23f7077-bb38-4700-a6d4-cc36dc602dbf', 'settlement', 5, NULL, 163000, '2027-01-10 00:12:00.063717+00'),
	(161, '5fd99fbd-6560-4b04-be9f-30efee07e38f', 'settlement', NULL, 'collection', -1240000, '2027-01-10 00:26:00.054755+00'),
	(162, '5fd99fbd-6560-4b04-be9f-30efee07e38f', 'settlement', 75, NULL, 1240000, '2027-01-10 00:26:00.054755+00'),
	(163, 'b6692c7f-42c7-4470-ae53-1af10184cd13', 'settlement', 75, NULL, -1240000, '2027-01-10 00:26:00.103494+00'),
	(164, 'b6692c7f-42c7-4470-ae53-1af10184cd13', 'settlement', 5, NULL, 1240000, '2027-01-10 00:26:00.103494+00');

INSERT INTO public.mail_outbox (id, recipient, subject, body, attempt_count, next_attempt_at, sent_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'operator@medivi.example', '[Medivi] Complaint 1: Nhà thuốc Hồng Phúc', 'Pharmacy 10000008, from +84903111222
Payment: -
Photo: -

> Tiền quyết toán hôm qua chưa về tài khoản Vietcombank của nhà thuốc.', 1, '2026-12-29 01:05:00.018272+00', '2027-01-10 04:52:03.761396+00'),
	(2, 'operator@medivi.example', '[Medivi] Complaint 2: Nhà thuốc Hồng Phúc', 'Pharmacy 10000008, from +84903111222
Payment: -
Photo: -

> Khách thanh toán nhầm số tiền, nhờ Medivi hoàn lại cho khách.', 1, '2027-01-09 11:02:00.01919+00', '2027-01-10 04:52:03.80028+00'),
	(3, 'operator@medivi.example', '[Medivi] Profile change: Nhà thuốc Hồng Phúc 2', 'Pharmacy 10000016, revision 1, from +84903111222

name: Nhà thuốc Hồng Phúc 2
contact_phone: 02438281234
opening_hours: 06:00 – 23:00 (CHANGED from 06:30 – 22:00)
address: 215 Đội Cấn, Ngọc Hà, Hà Nội
province_code: 01
lat: 21.0352
lng: 105.8231
bank_bin: 970436
bank_account_no: 0011002345678
bank_account_holder: NHA THUOC HONG PHUC 2
biz_reg_image_id: http://127.0.0.1:8950/operator/uploads/c93d10d3-8217-4de1-b5d1-aa1fecd1c68c?expires=1799587800&signature=185c69fa33dd09e5f3b4a60a34657a287cf04b889688e507c869230fa5860e06
licence_image_id: http://127.0.0.1:8950/operator/uploads/be358174-1857-4f77-bd7f-5701c5e4b18c?expires=1799587800&signature=613388a5c997be37ef9f1e78654906eb6ba590efc38f9ee9d6f2a66e49582156

SELECT operator.approve_pharmacy(1);
SELECT operator.reject_pharmacy(1, ''<reason>'');', 1, '2027-01-09 13:30:00.021339+00', '2027-01-10 04:52:03.834354+00');

INSERT INTO public.news_items (id, title_vi, body_vi, title_en, body_en, published_at) VALUES
	('d848d5d3-bdde-42a2-b5f7-750ace31c5af', 'Gửi tiền thuốc cho bố mẹ', 'Dù ở xa, bạn vẫn có thể chuyển tiền thẳng vào thẻ y tế của người thân.
Chọn **Chuyển tiền → Thẻ y tế** và nhập số thẻ gồm 16 chữ số.', 'Help your parents pay for medicine', 'Send money straight to a relative''s health card, wherever you are.
Choose **Transfer → Health card** and enter the card''s 16-digit number.', '2026-11-30 01:00:00+00'),
	('76124ab3-b220-4a65-92c1-af8b4b176971', 'Nạp tiền tức thì bằng thẻ ATM', 'Nạp tiền bằng mọi thẻ ATM nội địa, miễn phí và không phải chờ đợi.
Mở hướng dẫn nạp tiền ở mục **Ví** để bắt đầu.', 'Top up at once with an ATM card', 'Add money with any domestic ATM card, with no fee and no waiting.
Open the **Top-up guide** on the Wallet tab to start.', '2026-12-18 01:00:00+00'),
	('7ea0e39c-d3d5-4382-aa90-5471616cc612', 'Cảnh giác cuộc gọi hỏi mã OTP', 'Kẻ gian có thể mạo danh Medivi để hỏi mã PIN hoặc mã gửi qua SMS của bạn.
- Medivi không bao giờ hỏi các mã này.
- Hãy tắt máy và báo cho chúng tôi tại **Thêm → Góp ý**.', 'Beware of calls asking for codes', 'Callers who claim to be from Medivi may ask for your PIN or an SMS code.
- Medivi never asks for either.
- Hang up, and tell us under **More → Feedback**.', '2027-01-01 01:00:00+00'),
	('10d83d9f-2301-4b3c-9be0-758a1a6f5894', 'Medivi đã có mặt tại Đà Nẵng', 'Các nhà thuốc tại Đà Nẵng đã nhận thanh toán bằng ví, thẻ y tế và thẻ ngân hàng.
## Tìm nhà thuốc gần bạn
1. Mở mục **Bản đồ**.
2. Chọn tìm theo tỉnh thành, rồi chọn **Đà Nẵng**.
3. Chạm vào một nhà thuốc để xem địa chỉ.
> Chưa thấy nhà thuốc quen? Chủ nhà thuốc có thể đăng ký ngay trong ứng dụng.', 'Medivi comes to Da Nang', 'Pharmacies in Da Nang now accept the Medivi wallet, health cards and bank cards.
## Find one near you
1. Open the **Map** tab.
2. Choose **Province**, then Đà Nẵng.
3. Tap a pharmacy to see its address.
> Is your usual pharmacy missing? Its owner can register in the app.', '2027-01-08 01:00:00+00');

INSERT INTO public.notifications (id, sequence_number, user_id, category, title, body, transaction_id, read, created_at, pharmacy_id) OVERRIDING SYSTEM VALUE VALUES
	('5e926a47-6683-4af7-86ab-faaff09461e7', 1, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Nạp tiền thành công', '3.000.000 ₫ vào ví.
Mã giao dịch: KYHW-GNT4', '6b8b624f-e74a-4163-9bd1-070299916933', true, '2026-11-26 02:02:00.016028+00', NULL),
	('2c1e8a6f-35b8-4139-ab8f-4eab2ba41703', 90, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền thành công', '500.000 ₫ đến LE THI LAN.
Mã giao dịch: 0533-W54P', 'a655028b-4a25-4289-964d-ef7138723154', false, '2027-01-09 07:05:00.141603+00', NULL),
	('dc611deb-6e35-4c24-87b8-3eadb5d9eee2', 96, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Đã nhận tiền', '1.000.000 ₫ từ Trần Minh Quân.
Mã giao dịch: JFQ1-A9PP', '6c11cb70-9cb7-4239-a2bc-83d4ba845570', false, '2027-01-09 13:40:00.065841+00', NULL),
	('87af1041-1849-4065-be8f-9fd2951705d7', 102, '8873ae9c-9940-40c4-aa87-c544172be620', 'wallet', 'Nạp tiền thành công', '27.500 ₫ vào ví.
Mã giao dịch: ZWRN-ADZ5', 'cca8b5ce-14fc-409b-8656-726e9578eed8', false, '2027-01-09 23:31:00.061895+00', NULL),
	('23426b7e-3f89-4cd5-8e67-22acbb2c6212', 105, '8873ae9c-9940-40c4-aa87-c544172be620', 'wallet', 'Thanh toán thành công', '27.500 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: NZRF-ESV4', 'adc4610f-af25-4e9e-84fd-b332930d40a8', false, '2027-01-09 23:31:00.123634+00', NULL),
	('5ca8e5af-e8e5-48bc-9a53-4c2b0d4fe222', 108, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'wallet', 'Thanh toán thành công', '54.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: NFBY-BMYB', 'f090499e-517c-46a4-a396-e87acc1690d4', false, '2027-01-09 23:47:00.050151+00', NULL),
	('61bf600a-e818-406e-b05e-f1f9c22098da', 109, '6d5c0e23-5fad-4939-910f-0fe232e7c5c4', 'wallet', 'Nạp tiền thành công', '412.000 ₫ vào ví.
Mã giao dịch: VWSC-2BHW', '67e450eb-45b2-460c-89d6-8e88feb66f20', false, '2027-01-09 23:58:00.074149+00', NULL),
	('413314f0-245c-425a-8eae-7ab4d70794b1', 112, '6d5c0e23-5fad-4939-910f-0fe232e7c5c4', 'wallet', 'Thanh toán thành công', '412.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: GE5R-6281', 'daf3754b-143f-4165-9820-d3dc4fdf8564', false, '2027-01-09 23:58:00.131148+00', NULL),
	('96682fec-629f-4eb4-87f6-8a315bb4d27f', 113, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'bankCard', 'Thanh toán đang xử lý', '128.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: JGJC-GG2D', '24ffe0a7-e5d9-4978-81bf-df38f9991564', false, '2027-01-09 23:58:00.003755+00', NULL),
	('253c2a7a-79d0-4be8-8578-d1307a32ae74', 116, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'bankCard', 'Thanh toán thành công', '128.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: JGJC-GG2D', '24ffe0a7-e5d9-4978-81bf-df38f9991564', false, '2027-01-09 23:58:00.027722+00', NULL),
	('4380e308-f225-4af3-8567-542f8e2b585c', 117, '1bf836df-8ac6-4ee5-92dc-3f5a65ecdeb1', 'wallet', 'Nạp tiền thành công', '86.000 ₫ vào ví.
Mã giao dịch: R4WN-CXTN', '91ecefb4-dd8a-41c2-ba6d-5588cb0ad0d9', false, '2027-01-10 00:04:00.056911+00', NULL),
	('07c9318a-0da5-4916-92f2-4d0b3043dacf', 118, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '86.000 ₫ từ PH*** DŨNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: X2XM-FQ3R', '9a2b31ed-c533-4256-967d-17b7dfa7d456', false, '2027-01-10 00:04:00.127734+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('21d806d6-c247-4256-a5bf-1c87f2b6ce30', 119, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '86.000 ₫ từ PH*** DŨNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: X2XM-FQ3R', '9a2b31ed-c533-4256-967d-17b7dfa7d456', false, '2027-01-10 00:04:00.127756+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('925d91f6-2e7a-4f94-af8f-69a9ed433a16', 120, '1bf836df-8ac6-4ee5-92dc-3f5a65ecdeb1', 'wallet', 'Thanh toán thành công', '86.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: X2XM-FQ3R', '9a2b31ed-c533-4256-967d-17b7dfa7d456', false, '2027-01-10 00:04:00.127767+00', NULL),
	('0e549495-beba-411e-a998-d545add0ce85', 121, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '163.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: ZTSC-NJFH', 'f23f7077-bb38-4700-a6d4-cc36dc602dbf', false, '2027-01-10 00:12:00.066438+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('b7024008-c0a0-4735-899d-34a0abbc9f0c', 122, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '163.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: ZTSC-NJFH', 'f23f7077-bb38-4700-a6d4-cc36dc602dbf', false, '2027-01-10 00:12:00.066457+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('54c20e58-890f-48e8-88e2-845986eb91a4', 123, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '163.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: ZTSC-NJFH', 'f23f7077-bb38-4700-a6d4-cc36dc602dbf', false, '2027-01-10 00:12:00.066468+00', NULL),
	('0d4f2f34-a9da-42ed-940f-f9b03df48ed8', 124, '44ffe0ea-53d9-4415-ac47-cad26adbbfed', 'wallet', 'Nạp tiền thành công', '1.240.000 ₫ vào ví.
Mã giao dịch: DGZD-8H01', '5fd99fbd-6560-4b04-be9f-30efee07e38f', false, '2027-01-10 00:26:00.058024+00', NULL),
	('a205be3e-3cb0-4453-954c-9b8eb3966457', 125, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '1.240.000 ₫ từ BÙ*** LAN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: WX5V-FENX', 'b6692c7f-42c7-4470-ae53-1af10184cd13', false, '2027-01-10 00:26:00.106263+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('687050c4-65d7-4b24-92a5-602abcfddd60', 126, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '1.240.000 ₫ từ BÙ*** LAN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: WX5V-FENX', 'b6692c7f-42c7-4470-ae53-1af10184cd13', false, '2027-01-10 00:26:00.106283+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('9c895c5f-bf42-4e34-93aa-3a4189888997', 127, '44ffe0ea-53d9-4415-ac47-cad26adbbfed', 'wallet', 'Thanh toán thành công', '1.240.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: WX5V-FENX', 'b6692c7f-42c7-4470-ae53-1af10184cd13', false, '2027-01-10 00:26:00.106294+00', NULL),
	('3aadd052-c47c-4383-a624-4b0f71c30306', 7, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '245.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: TJCA-KVBA', 'eda47af3-da56-4d4d-b729-55722070261e', true, '2026-11-28 01:20:00.088024+00', NULL),
	('e913eace-bf78-4789-a6db-b84bdd21212e', 12, '4d4bbba4-85a1-471f-964d-703794043f92', 'card', 'Nạp tiền vào thẻ thành công', '500.000 ₫ đến Nguyễn Thị Hường.
Mã giao dịch: 3D7T-8RY1', '9164270b-82ed-4a62-ab8b-bf2330bce422', true, '2026-11-30 02:15:00.101116+00', NULL),
	('5e42267b-d627-42ad-96b9-b7295d5ebb14', 13, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '58.000 ₫ đến Nhà thuốc Tâm Đức.
Mã giao dịch: HSM2-S5PY', '44d218a8-1b7b-446a-a036-7f1c1da79a0c', true, '2026-12-02 09:45:00.074323+00', NULL),
	('946f0787-4e1d-4f7c-8c63-f484e386354f', 14, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '132.000 ₫ đến Nhà thuốc Số 9.
Mã giao dịch: N8HZ-RK2W', '4313d339-a35c-4a20-9df9-72e80e002298', true, '2026-12-06 02:31:00.072325+00', NULL),
	('dc700cf7-a20c-4f4b-8674-bcc66fc01486', 22, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Đã nhận tiền', '1.500.000 ₫ từ Trần Minh Quân.
Mã giao dịch: FETB-RAAX', '9a980764-580a-4641-a4cb-5b8c2cc6e27b', true, '2026-12-10 12:20:00.089405+00', NULL),
	('5b279eae-6359-49eb-9a07-a4f9624aa674', 27, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '310.500 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: BVEB-CSQM', 'aac1df19-74a7-49a0-a5f4-e59637bdbc19', true, '2026-12-13 00:55:00.078253+00', NULL),
	('2e4a1578-0c07-4878-a9fc-74e37faf3451', 32, '4d4bbba4-85a1-471f-964d-703794043f92', 'card', 'Thanh toán thành công', '128.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: 4DZD-SFV3', '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', true, '2026-12-15 01:05:00.096264+00', NULL),
	('bab49a43-1fce-4711-90d9-94f905bd9171', 39, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '41.000 ₫ đến Nhà thuốc Tâm Đức.
Mã giao dịch: A5VR-ZWXJ', 'a549a163-ccda-4172-8890-ee82e0219ac8', true, '2026-12-17 08:08:00.064333+00', NULL),
	('f49c3f70-f7eb-4a85-904a-172a232c4b34', 40, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền đang xử lý', '300.000 ₫ đến LE THI LAN.
Mã giao dịch: B4RE-F65P', '878221be-eef9-41c4-85ae-d30b089b2a9f', true, '2026-12-19 02:48:00.09044+00', NULL),
	('29daef8b-3ebf-4566-a13f-43f850858c55', 41, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền thành công', '300.000 ₫ đến LE THI LAN.
Mã giao dịch: B4RE-F65P', '878221be-eef9-41c4-85ae-d30b089b2a9f', true, '2026-12-19 02:48:00.131344+00', NULL),
	('3fa2b6a8-be98-4073-a71b-1bde63439943', 42, '4d4bbba4-85a1-471f-964d-703794043f92', 'bankCard', 'Thanh toán đang xử lý', '368.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: Z7YF-JVMZ', 'b2768a68-6166-4f22-8d8c-dec67b86633f', true, '2026-12-19 02:48:00.003954+00', NULL),
	('a310c27b-c8f1-447a-847f-208bdd56f108', 45, '4d4bbba4-85a1-471f-964d-703794043f92', 'bankCard', 'Thanh toán thành công', '368.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: Z7YF-JVMZ', 'b2768a68-6166-4f22-8d8c-dec67b86633f', true, '2026-12-19 02:48:00.030524+00', NULL),
	('ac700595-d008-4408-8358-2ff9be13dc59', 50, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Nạp tiền thành công', '2.000.000 ₫ vào ví.
Mã giao dịch: VFSH-SMFJ', 'a16af4fa-96cb-4d28-99e8-91d18831f7de', true, '2026-12-21 01:41:00.004074+00', NULL),
	('556131ba-ac25-4043-9422-eb4d804e9b6a', 51, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '420.000 ₫ đến Nhà thuốc Số 9.
Mã giao dịch: 3G9E-YK0J', '485435be-d372-4ba3-b668-a81cb38a5e5c', true, '2026-12-22 03:26:00.041473+00', NULL),
	('114c89d5-cd22-43bb-86f3-cbe30e24597a', 52, '4d4bbba4-85a1-471f-964d-703794043f92', 'card', 'Chuyển về ví thành công', '50.000 ₫ vào ví.
Mã giao dịch: FK1V-8DE1', 'fb7d36d7-a41e-488c-a3f2-f14ab86fd762', true, '2026-12-24 09:22:00.109146+00', NULL),
	('e4dcf5cc-9d93-4971-85a6-73e7463616fe', 56, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '245.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: CG1Z-01JC', 'ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', true, '2026-12-28 01:14:00.040445+00', NULL),
	('3dab3615-9389-47ec-8962-a381de4865b8', 63, '4d4bbba4-85a1-471f-964d-703794043f92', 'card', 'Thanh toán thành công', '86.000 ₫ đến Nhà thuốc Tâm Đức.
Mã giao dịch: 0R25-9X71', '39e1cb1d-d52a-4a8e-ba29-f558b9a45066', true, '2026-12-30 02:48:00.074992+00', NULL),
	('77b16590-e3aa-4f4e-878b-8022e8dae3d1', 64, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền thành công', '200.000 ₫ đến Trần Minh Quân.
Mã giao dịch: TH13-GCSZ', 'c71decf0-8548-4730-943b-f9d6d6ff29a8', true, '2026-12-30 08:32:00.055359+00', NULL),
	('333cdfdb-71ef-427e-8cc3-579709ac8fd4', 65, '4d4bbba4-85a1-471f-964d-703794043f92', 'bankCard', 'Nạp tiền đang xử lý', '300.000 ₫ vào ví.
Mã giao dịch: C65M-M6RK', 'ae8c2a54-1a17-4da8-8769-44d2e01b797a', true, '2026-12-30 13:05:00.006384+00', NULL),
	('f1123baa-c575-4327-9251-6c763d8b9497', 66, '4d4bbba4-85a1-471f-964d-703794043f92', 'bankCard', 'Nạp tiền thành công', '300.000 ₫ vào ví.
Mã giao dịch: C65M-M6RK', 'ae8c2a54-1a17-4da8-8769-44d2e01b797a', true, '2026-12-30 13:05:00.034244+00', NULL),
	('0717ee32-34ad-4001-b6aa-bd926651864b', 67, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '27.500 ₫ đến Nhà thuốc Số 9.
Mã giao dịch: Z4ZD-M8QW', 'ca3fa9b6-77e0-434b-b2ed-b2e969e0b0a9', true, '2027-01-01 04:03:00.045981+00', NULL),
	('93dd3d66-8575-4ced-8000-3a7879e3fb38', 69, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền thành công', '150.000 ₫ đến Trần Minh Quân.
Mã giao dịch: ZG4A-8F3S', 'eec2ab14-6e02-4fc5-a3eb-5920f964b29d', true, '2027-01-03 13:05:00.085268+00', NULL),
	('b19acc60-9d58-4113-b012-4c8476b9e681', 80, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Nạp tiền thành công', '500.000 ₫ vào ví.
Mã giao dịch: 1YXN-952B', '7cc5b38c-a5a1-4e68-93d6-0fbf20895e14', true, '2027-01-06 03:02:00.005075+00', NULL),
	('c5a856cb-e140-4b95-8b06-ac0858b72093', 81, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Thanh toán thành công', '72.500 ₫ đến Nhà thuốc Tâm Đức.
Mã giao dịch: YG9M-ZRFH', 'f559179d-bfd9-4ff0-b7e0-bae00640253a', true, '2027-01-06 10:51:00.063928+00', NULL),
	('720f9be6-3aa7-45df-b9eb-65489ae2034d', 82, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền đang xử lý', '250.000 ₫ đến DANG THU HA.
Mã giao dịch: 3ZRK-THNK', '0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', true, '2027-01-07 00:58:00.061999+00', NULL),
	('822e097e-dc38-4032-b3cb-f2af0b162f65', 83, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền không thành công', '250.000 ₫ đến DANG THU HA. Tiền đã được hoàn lại.
Mã giao dịch: 3ZRK-THNK', '0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', true, '2027-01-07 00:58:00.105068+00', NULL),
	('065de4b9-5fb6-492c-8228-e040cd67dc89', 84, '4d4bbba4-85a1-471f-964d-703794043f92', 'card', 'Nạp tiền vào thẻ thành công', '300.000 ₫ đến Nguyễn Thị Hường.
Mã giao dịch: DTTQ-E24W', '32f08aa8-9c3c-4680-98cd-62214fbff325', true, '2027-01-08 01:30:00.096696+00', NULL),
	('93914b84-bf5f-471f-bf6a-b6af02372e47', 85, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền đang xử lý', '200.000 ₫ đến CCCD •••• 2345.
Mã giao dịch: 17Y2-N17B', 'c9e82e60-30dc-4051-8e33-7a7628b70195', true, '2027-01-08 03:37:00.09542+00', NULL),
	('51c54827-f9f5-4b4e-844d-cd07fc03424e', 86, '4d4bbba4-85a1-471f-964d-703794043f92', 'card', 'Thanh toán thành công', '54.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: FGZK-FHXA', '4a75c621-c773-4fa9-be08-0bf52e96e10f', true, '2027-01-09 02:04:00.088519+00', NULL),
	('dc6f0e60-5d94-4e80-8cc0-742a815cf6a6', 89, '4d4bbba4-85a1-471f-964d-703794043f92', 'wallet', 'Chuyển tiền đang xử lý', '500.000 ₫ đến LE THI LAN.
Mã giao dịch: 0533-W54P', 'a655028b-4a25-4289-964d-ef7138723154', true, '2027-01-09 07:05:00.098943+00', NULL),
	('24e9ae46-a266-4cd7-8224-0dd9f9773655', 2, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'wallet', 'Nạp tiền thành công', '12.000.000 ₫ vào ví.
Mã giao dịch: YCBM-6X0C', 'bf813470-51fe-4ad7-a20d-39988b2d8be0', true, '2026-11-26 03:15:00.006942+00', NULL),
	('ff9d4c66-511d-4b40-803e-2f26f04df953', 17, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'wallet', 'Thanh toán thành công', '96.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: SH6D-20HE', '855cf056-d934-4c5e-91aa-1ba7ad963398', true, '2026-12-08 11:12:00.090759+00', NULL),
	('ab1232e4-7bac-4cbc-9752-dd39a5bd8987', 23, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'wallet', 'Chuyển tiền thành công', '1.500.000 ₫ đến Nguyễn Thị Hường.
Mã giao dịch: FETB-RAAX', '9a980764-580a-4641-a4cb-5b8c2cc6e27b', true, '2026-12-10 12:20:00.089481+00', NULL),
	('3b766da8-d821-40b7-adfc-888972323a89', 24, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'card', 'Nạp tiền vào thẻ thành công', '200.000 ₫ đến Trần Minh Quân.
Mã giao dịch: HWZ5-QNW6', 'cabb9c88-208c-4f7d-b790-3343c95710e0', true, '2026-12-11 03:40:00.090566+00', NULL),
	('a1011301-c81f-47a3-b0fd-4db18f851b06', 53, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'wallet', 'Thanh toán thành công', '175.000 ₫ đến Nhà thuốc Tâm Đức.
Mã giao dịch: 9636-JEK8', 'e977d5d2-70d3-427e-85bf-8fb18ddfdb75', true, '2026-12-26 12:40:00.041508+00', NULL),
	('d0fe187c-9ec4-4d4d-b126-2b0630c1317f', 68, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'wallet', 'Đã nhận tiền', '150.000 ₫ từ Nguyễn Thị Hường.
Mã giao dịch: ZG4A-8F3S', 'eec2ab14-6e02-4fc5-a3eb-5920f964b29d', true, '2027-01-03 13:05:00.085237+00', NULL),
	('b614c80f-f435-45d9-99f9-31b878eece55', 70, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'bankCard', 'Thanh toán đang xử lý', '520.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: 22HG-RBK5', '1fd7de6d-aa63-4ade-b479-06a8a3e31fc4', true, '2027-01-04 11:31:00.004029+00', NULL),
	('151a2af9-bc5d-4bf5-8d5d-bb3ed9d55dbd', 71, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'bankCard', 'Thanh toán không thành công', '520.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: 22HG-RBK5', '1fd7de6d-aa63-4ade-b479-06a8a3e31fc4', true, '2027-01-04 11:31:00.018255+00', NULL),
	('56b8ce1c-dbf7-4863-9cdc-32cb731b4f4b', 72, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'bankCard', 'Thanh toán đang xử lý', '520.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: 50KN-1ECW', '1bf19dde-cafd-4803-bc81-76166f12a492', true, '2027-01-04 11:34:00.003945+00', NULL),
	('25dbad1d-deb7-4758-8b9d-28b4728263f9', 75, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'bankCard', 'Thanh toán thành công', '520.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: 50KN-1ECW', '1bf19dde-cafd-4803-bc81-76166f12a492', true, '2027-01-04 11:34:00.03065+00', NULL),
	('f75deed0-3a8f-46ad-afce-d34fa793a980', 93, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'wallet', 'Thanh toán thành công', '412.000 ₫ đến Nhà thuốc Hồng Phúc.
Mã giao dịch: 5VJ0-217Z', 'f417e10d-81ab-4139-807a-a7621f635821', true, '2027-01-09 10:20:00.056828+00', NULL),
	('dd09caf1-376c-4c8a-b2c0-47a4a7ba2411', 97, '5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'wallet', 'Chuyển tiền thành công', '1.000.000 ₫ đến Nguyễn Thị Hường.
Mã giao dịch: JFQ1-A9PP', '6c11cb70-9cb7-4239-a2bc-83d4ba845570', true, '2027-01-09 13:40:00.065876+00', NULL),
	('cc7ee3f4-d05c-4c47-9619-f3f57e692f98', 3, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Nạp tiền thành công', '1.500.000 ₫ vào ví.
Mã giao dịch: YQ9F-3C2H', 'a8866dfe-47ed-45ea-9ef1-c4e24ddcb872', true, '2026-11-26 04:30:00.006973+00', NULL),
	('0cf4ffb9-678a-4cab-a3b7-fad609a5c374', 5, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '245.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: TJCA-KVBA', 'eda47af3-da56-4d4d-b729-55722070261e', true, '2026-11-28 01:20:00.087975+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('7a3ae008-c93d-49b3-81c2-358f811ef4da', 8, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán đang xử lý', '245.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: 8AMT-HE1W', '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', true, '2026-11-28 17:20:00.035104+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('f83e2a4a-81ab-4621-b275-fa2a4563016a', 10, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán thành công', '245.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: 8AMT-HE1W', '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', true, '2026-11-28 17:20:00.102079+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('728c0707-12c1-4383-a79e-57ccb530084f', 15, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '96.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: SH6D-20HE', '855cf056-d934-4c5e-91aa-1ba7ad963398', true, '2026-12-08 11:12:00.090701+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('c10df9ad-5e34-49a3-a5d7-e40acfbc5533', 18, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán đang xử lý', '96.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: CBC0-44ZY', '6aa9f248-690d-4eef-90b5-28db0147d201', true, '2026-12-08 17:20:00.024578+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('6673a9eb-ce2c-40b9-9182-3d51ae2d0158', 20, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán thành công', '96.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: CBC0-44ZY', '6aa9f248-690d-4eef-90b5-28db0147d201', true, '2026-12-08 17:20:00.075125+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('a28a6145-c64b-417e-a69d-8fecc52dbc2e', 25, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '310.500 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: BVEB-CSQM', 'aac1df19-74a7-49a0-a5f4-e59637bdbc19', true, '2026-12-13 00:55:00.078181+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('f84b5773-9e26-496f-9a8c-a38546e354cf', 28, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán đang xử lý', '310.500 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: XG3M-3RKD', '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', true, '2026-12-13 17:20:00.021651+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('ecabc2cd-f05d-4110-8c6e-5b23b8cae8d5', 30, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán thành công', '310.500 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: XG3M-3RKD', '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', true, '2026-12-13 17:20:00.066096+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('8fa908b5-d6c9-431d-af2d-e5f31e29607c', 33, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'card', 'Đã nhận thanh toán', '128.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: 4DZD-SFV3', '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', true, '2026-12-15 01:05:00.096291+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('9dfdec61-aaaa-4138-b6cc-bfc7cefcfb4b', 35, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán đang xử lý', '128.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: NEP8-3G97', '44a3b6dc-565e-4745-a682-870c7f335dac', true, '2026-12-15 17:20:00.024806+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('71fecd19-cc45-4345-8140-82832b333802', 37, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán thành công', '128.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: NEP8-3G97', '44a3b6dc-565e-4745-a682-870c7f335dac', true, '2026-12-15 17:20:00.068902+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('8a1c094d-99b3-4f2d-883c-67ca21bc6f48', 43, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'bankCard', 'Đã nhận thanh toán', '368.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: Z7YF-JVMZ', 'b2768a68-6166-4f22-8d8c-dec67b86633f', true, '2026-12-19 02:48:00.030486+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('d02c2c5d-1128-47b0-9e41-5ac1780de7f9', 46, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán đang xử lý', '368.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: VRYT-AXQQ', 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', true, '2026-12-19 17:20:00.011811+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('3dc268b9-7939-452c-8b6e-60f32037be1c', 48, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán thành công', '368.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: VRYT-AXQQ', 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', true, '2026-12-19 17:20:00.039519+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('b9fa27d9-6a1d-4daf-9353-c5a191e73c89', 54, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '245.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: CG1Z-01JC', 'ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', true, '2026-12-28 01:14:00.040413+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('dabab9ca-9cf9-4991-8844-8fc1426525a6', 57, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán đang xử lý', '245.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: MHQJ-GZPV', 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', true, '2026-12-28 17:20:00.009994+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('2cca1ea2-59d7-44d1-b4ff-56c9556810c4', 59, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán thành công', '245.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: MHQJ-GZPV', 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', true, '2026-12-28 17:20:00.038841+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('4939322f-9f63-4d9c-839e-d1ce39aae3d8', 61, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'system', 'Khiếu nại đã được giải quyết', 'Phản hồi cho Nhà thuốc Hồng Phúc: Ngân hàng xác nhận tiền đã vào tài khoản lúc 09:40. Medivi xin lỗi vì sự chậm trễ.', NULL, true, '2026-12-29 01:05:00.029542+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('99258734-22d9-4a0c-b28b-0a368637d852', 73, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'bankCard', 'Đã nhận thanh toán', '520.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: 50KN-1ECW', '1bf19dde-cafd-4803-bc81-76166f12a492', true, '2027-01-04 11:34:00.030597+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('6402c162-4fb6-449f-9abc-5153b488d4d0', 76, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán đang xử lý', '520.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: KKZ9-TXPB', '1f7c76c0-4931-4012-aec4-13d8bd2a6683', true, '2027-01-04 17:20:00.022414+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('7242d92f-24c2-4607-b605-cfbd0604e5de', 78, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán thành công', '520.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: KKZ9-TXPB', '1f7c76c0-4931-4012-aec4-13d8bd2a6683', true, '2027-01-04 17:20:00.068674+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('97347d5b-0edb-4a76-932f-1b8a5249e363', 87, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'card', 'Đã nhận thanh toán', '54.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: FGZK-FHXA', '4a75c621-c773-4fa9-be08-0bf52e96e10f', true, '2027-01-09 02:04:00.088556+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('72c95543-3b2d-48d7-80b6-4f4af52001fe', 91, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '412.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: 5VJ0-217Z', 'f417e10d-81ab-4139-807a-a7621f635821', true, '2027-01-09 10:20:00.056801+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('02dab168-9eb2-4e61-ad97-62643bd426ee', 94, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'system', 'Khiếu nại đang được xử lý', 'Medivi đang xử lý khiếu nại của Nhà thuốc Hồng Phúc.', NULL, true, '2027-01-09 11:02:00.030938+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('2705a749-e3cc-4fd5-8936-4262aebd3f55', 98, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán đang xử lý', '466.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: 1YTV-5AJZ', 'a2b26013-8d00-49f2-8277-bf96cbe93754', true, '2027-01-09 17:20:00.015991+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('b4943dfc-58ca-4b55-966b-12b93d6198a0', 100, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Quyết toán thành công', '466.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: 1YTV-5AJZ', 'a2b26013-8d00-49f2-8277-bf96cbe93754', true, '2027-01-09 17:20:00.045177+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('ab86d7b6-99b0-4ede-92cd-ad263435c167', 103, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '27.500 ₫ từ ĐỖ*** SƠN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: NZRF-ESV4', 'adc4610f-af25-4e9e-84fd-b332930d40a8', true, '2027-01-09 23:31:00.123594+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('c499a697-3330-4d14-a6ba-913a4f4c9a5d', 106, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '54.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: NFBY-BMYB', 'f090499e-517c-46a4-a396-e87acc1690d4', true, '2027-01-09 23:47:00.050113+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('72946b24-bb8b-4245-a33c-0aa5fd6f9122', 110, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'wallet', 'Đã nhận thanh toán', '412.000 ₫ từ VŨ*** MAI tại Nhà thuốc Hồng Phúc.
Mã giao dịch: GE5R-6281', 'daf3754b-143f-4165-9820-d3dc4fdf8564', true, '2027-01-09 23:58:00.131102+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('63963771-c425-4e80-857a-b8c01a5a1588', 114, 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'bankCard', 'Đã nhận thanh toán', '128.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: JGJC-GG2D', '24ffe0a7-e5d9-4978-81bf-df38f9991564', true, '2027-01-09 23:58:00.027675+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('06d5c5e9-6364-4a85-af2d-a6d3d9cf488f', 4, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Nạp tiền thành công', '1.000.000 ₫ vào ví.
Mã giao dịch: ZJEC-M0KC', '11dedf3c-abaa-4dd5-ba67-6821eda00e4c', true, '2026-11-26 07:05:00.007478+00', NULL),
	('1e2df378-7aba-4656-b60c-9e5d084ef373', 6, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '245.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: TJCA-KVBA', 'eda47af3-da56-4d4d-b729-55722070261e', true, '2026-11-28 01:20:00.088008+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('d3594348-05a8-48be-8249-89ec3b335e75', 9, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán đang xử lý', '245.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: 8AMT-HE1W', '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', true, '2026-11-28 17:20:00.035142+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('924081e9-f252-4afc-b41d-c00970462311', 11, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán thành công', '245.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: 8AMT-HE1W', '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', true, '2026-11-28 17:20:00.10216+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('c2ed5061-4184-4288-a2f5-7612f8802dc5', 16, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '96.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: SH6D-20HE', '855cf056-d934-4c5e-91aa-1ba7ad963398', true, '2026-12-08 11:12:00.090741+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('cf1be31f-c7a2-4d26-9974-55026f4f0820', 19, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán đang xử lý', '96.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: CBC0-44ZY', '6aa9f248-690d-4eef-90b5-28db0147d201', true, '2026-12-08 17:20:00.024618+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('4fd2e080-a8bb-472b-a430-7f46bdcf88c2', 21, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán thành công', '96.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: CBC0-44ZY', '6aa9f248-690d-4eef-90b5-28db0147d201', true, '2026-12-08 17:20:00.075169+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('302aaedc-9330-4830-b015-828e8633a9ef', 26, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '310.500 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: BVEB-CSQM', 'aac1df19-74a7-49a0-a5f4-e59637bdbc19', true, '2026-12-13 00:55:00.078235+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('60d79cde-caee-4b8d-b668-2c91e9bb3b77', 29, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán đang xử lý', '310.500 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: XG3M-3RKD', '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', true, '2026-12-13 17:20:00.021681+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('86bd7978-58b2-4770-b8d4-1185b2cf5ea3', 31, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán thành công', '310.500 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: XG3M-3RKD', '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', true, '2026-12-13 17:20:00.066135+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('174dd0de-805e-4a6d-8e9f-24a02d52315f', 34, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'card', 'Đã nhận thanh toán', '128.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: 4DZD-SFV3', '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', true, '2026-12-15 01:05:00.096309+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('bb01615d-e174-48a1-8be6-5dbd1ec27415', 36, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán đang xử lý', '128.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: NEP8-3G97', '44a3b6dc-565e-4745-a682-870c7f335dac', true, '2026-12-15 17:20:00.024838+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('6f3fea11-dee2-4d3a-8c43-1dcd97760726', 38, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán thành công', '128.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: NEP8-3G97', '44a3b6dc-565e-4745-a682-870c7f335dac', true, '2026-12-15 17:20:00.068957+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('afbb1019-5646-47f4-9bb3-94a05dad4b9b', 44, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'bankCard', 'Đã nhận thanh toán', '368.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: Z7YF-JVMZ', 'b2768a68-6166-4f22-8d8c-dec67b86633f', true, '2026-12-19 02:48:00.030514+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('b663bd3b-56c9-44e2-abb5-78b6264b33ee', 47, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán đang xử lý', '368.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: VRYT-AXQQ', 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', true, '2026-12-19 17:20:00.011834+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('c1f90917-bab0-4e14-b1a9-a169e778c41c', 49, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán thành công', '368.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: VRYT-AXQQ', 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', true, '2026-12-19 17:20:00.039547+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('7abfd9a4-81fd-48f0-abe7-0970f0c54f6a', 55, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '245.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: CG1Z-01JC', 'ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', true, '2026-12-28 01:14:00.040434+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('54ce796a-faf4-413e-a3c3-77051254a699', 58, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán đang xử lý', '245.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: MHQJ-GZPV', 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', true, '2026-12-28 17:20:00.010014+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('28a9b208-e102-4826-8244-b7fb635b4dfd', 60, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán thành công', '245.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: MHQJ-GZPV', 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', true, '2026-12-28 17:20:00.038869+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('94d56944-a12a-427b-8bb2-8e0fe64c6c2a', 62, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'system', 'Khiếu nại đã được giải quyết', 'Phản hồi cho Nhà thuốc Hồng Phúc: Ngân hàng xác nhận tiền đã vào tài khoản lúc 09:40. Medivi xin lỗi vì sự chậm trễ.', NULL, true, '2026-12-29 01:05:00.029581+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('da9ebd86-a594-4e8a-838d-200ef0351507', 74, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'bankCard', 'Đã nhận thanh toán', '520.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: 50KN-1ECW', '1bf19dde-cafd-4803-bc81-76166f12a492', true, '2027-01-04 11:34:00.030634+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('36ce9be8-0bbf-4698-b8d0-974df4e582cd', 77, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán đang xử lý', '520.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: KKZ9-TXPB', '1f7c76c0-4931-4012-aec4-13d8bd2a6683', true, '2027-01-04 17:20:00.022444+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('e90f1ede-c083-445e-97a2-606c067ced24', 79, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán thành công', '520.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: KKZ9-TXPB', '1f7c76c0-4931-4012-aec4-13d8bd2a6683', true, '2027-01-04 17:20:00.0687+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('fbfc3c7f-53c4-4fed-88d0-22409f1691de', 88, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'card', 'Đã nhận thanh toán', '54.000 ₫ từ NG*** HƯỜNG tại Nhà thuốc Hồng Phúc.
Mã giao dịch: FGZK-FHXA', '4a75c621-c773-4fa9-be08-0bf52e96e10f', true, '2027-01-09 02:04:00.088574+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('afad138a-fd3d-47c8-950c-f7c44cf069bf', 92, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '412.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: 5VJ0-217Z', 'f417e10d-81ab-4139-807a-a7621f635821', true, '2027-01-09 10:20:00.056818+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('2ba71baa-5cfe-442e-b3d4-29329e751318', 95, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'system', 'Khiếu nại đang được xử lý', 'Medivi đang xử lý khiếu nại của Nhà thuốc Hồng Phúc.', NULL, true, '2027-01-09 11:02:00.030966+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('9eaf406e-869e-4d84-b732-cdd518fdd7e1', 99, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán đang xử lý', '466.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: 1YTV-5AJZ', 'a2b26013-8d00-49f2-8277-bf96cbe93754', true, '2027-01-09 17:20:00.01607+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('ff96b6af-c834-4f75-b61d-630b3f61de23', 101, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Quyết toán thành công', '466.000 ₫ đến NHA THUOC HONG PHUC.
Mã giao dịch: 1YTV-5AJZ', 'a2b26013-8d00-49f2-8277-bf96cbe93754', true, '2027-01-09 17:20:00.045214+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('534fbe23-c41e-4ea4-a02d-bc602a49b559', 104, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '27.500 ₫ từ ĐỖ*** SƠN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: NZRF-ESV4', 'adc4610f-af25-4e9e-84fd-b332930d40a8', true, '2027-01-09 23:31:00.123621+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('f3fce1de-cd33-4885-9fa7-e83ee2f00d32', 107, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '54.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: NFBY-BMYB', 'f090499e-517c-46a4-a396-e87acc1690d4', true, '2027-01-09 23:47:00.050137+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('04e75942-ade4-433b-b31b-e3c6ecf06bef', 111, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'wallet', 'Đã nhận thanh toán', '412.000 ₫ từ VŨ*** MAI tại Nhà thuốc Hồng Phúc.
Mã giao dịch: GE5R-6281', 'daf3754b-143f-4165-9820-d3dc4fdf8564', true, '2027-01-09 23:58:00.131134+00', '4de8580a-0d97-48f1-b263-9fea9627ba62'),
	('dc23bd14-4dec-4d2e-8fda-1b2bf0ca4b03', 115, '0ee441d0-c910-4b7b-ae68-2878aa86e102', 'bankCard', 'Đã nhận thanh toán', '128.000 ₫ từ TR*** QUÂN tại Nhà thuốc Hồng Phúc.
Mã giao dịch: JGJC-GG2D', '24ffe0a7-e5d9-4978-81bf-df38f9991564', true, '2027-01-09 23:58:00.027708+00', '4de8580a-0d97-48f1-b263-9fea9627ba62');

INSERT INTO public.pharmacy_payouts (id, pharmacy_id, business_date, transaction_id) OVERRIDING SYSTEM VALUE VALUES
	(1, '4de8580a-0d97-48f1-b263-9fea9627ba62', '2026-11-28', '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4'),
	(2, '8a664770-6070-42f4-8654-8724ae9d0f38', '2026-12-02', '56ce27e1-6dbc-4b84-a092-16e1bde24a6c'),
	(3, 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', '2026-12-06', '62c45163-6b6d-41fd-b09b-41b196c1fdb8'),
	(4, '4de8580a-0d97-48f1-b263-9fea9627ba62', '2026-12-08', '6aa9f248-690d-4eef-90b5-28db0147d201'),
	(5, '4de8580a-0d97-48f1-b263-9fea9627ba62', '2026-12-13', '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb'),
	(6, '4de8580a-0d97-48f1-b263-9fea9627ba62', '2026-12-15', '44a3b6dc-565e-4745-a682-870c7f335dac'),
	(7, '8a664770-6070-42f4-8654-8724ae9d0f38', '2026-12-17', 'f80476c7-579c-4919-aac2-7dc67e3eb3e4'),
	(8, '4de8580a-0d97-48f1-b263-9fea9627ba62', '2026-12-19', 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d'),
	(9, 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', '2026-12-22', '6c0e3683-e187-40fe-a52a-3b90a501e7a2'),
	(10, '8a664770-6070-42f4-8654-8724ae9d0f38', '2026-12-26', 'a58410b2-88d6-4a18-8e81-57faf080f2e2'),
	(11, '4de8580a-0d97-48f1-b263-9fea9627ba62', '2026-12-28', 'ec26c612-96eb-4dd7-bb20-7a205e9e83da'),
	(12, '8a664770-6070-42f4-8654-8724ae9d0f38', '2026-12-30', '35c270a8-dcf7-4e16-91e3-3375f8cda28d'),
	(13, 'a0e15cd0-fed8-4e15-8576-e0c2eb2b6ada', '2027-01-01', '140aa83d-3165-4ba1-bf6c-e6e1777f699b'),
	(14, '4de8580a-0d97-48f1-b263-9fea9627ba62', '2027-01-04', '1f7c76c0-4931-4012-aec4-13d8bd2a6683'),
	(15, '8a664770-6070-42f4-8654-8724ae9d0f38', '2027-01-06', '7a79bc46-8042-44a7-aed8-2b679f090c5f'),
	(16, '4de8580a-0d97-48f1-b263-9fea9627ba62', '2027-01-09', 'a2b26013-8d00-49f2-8277-bf96cbe93754');

INSERT INTO public.pharmacy_revisions (id, pharmacy_id, submitter_id, status, rejection_reason, name, contact_phone, opening_hours, address, province_code, lat, lng, bank_bin, bank_account_no, bank_account_holder, biz_reg_image_id, licence_image_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '5d9a25c6-8755-4784-b2d3-774f3ac55751', 'eb779d64-6f1c-42c4-972d-237365f7ae47', 'pending', NULL, 'Nhà thuốc Hồng Phúc 2', '02438281234', '06:00 – 23:00', '215 Đội Cấn, Ngọc Hà, Hà Nội', '01', 21.0352, 105.8231, '970436', '0011002345678', 'NHA THUOC HONG PHUC 2', 'c93d10d3-8217-4de1-b5d1-aa1fecd1c68c', 'be358174-1857-4f77-bd7f-5701c5e4b18c', '2027-01-09 13:30:00.017422+00');

INSERT INTO public.pharmacy_staff (id, pharmacy_id, phone, role) VALUES
	('cb38c108-7865-4104-8c65-3557d13973b6', '4de8580a-0d97-48f1-b263-9fea9627ba62', '+84903111222', 'owner'),
	('c4d73776-7cad-449e-8b6f-a50fa7216d5f', '5d9a25c6-8755-4784-b2d3-774f3ac55751', '+84903111222', 'owner'),
	('442f3be3-81cb-494f-949b-2e39f05acc79', '4de8580a-0d97-48f1-b263-9fea9627ba62', '+84903333444', 'accountant');

INSERT INTO public.rate_limit_windows (key, request_count, expires_at) VALUES
	('pharmacy-submission:eb779d64-6f1c-42c4-972d-237365f7ae47', 2, '2027-01-10 11:02:00+00');

INSERT INTO public.saved_bank_cards (id, user_id, bank_bin, bank_name, masked_pan, gateway_token_ref, created_at) VALUES
	('786a8b41-3af6-4655-9ea6-ecaa1af49465', '4d4bbba4-85a1-471f-964d-703794043f92', '970436', 'Vietcombank', '9704 •••• •••• 0018', '970436xxxxxx0018-ae476497f663958d', '2026-12-19 02:48:00.020145+00'),
	('fca6e92d-ec0f-4416-9a07-5a93413a040b', '4d4bbba4-85a1-471f-964d-703794043f92', '970407', 'Techcombank', '9704 •••• •••• 0026', '970407xxxxxx0026-f54b5c48406cb65d', '2026-12-30 13:05:00.022497+00'),
	('4b1676ad-7212-4188-b212-2bf779de884f', '5d6f606a-25b4-4613-8c4e-ab404ead1ced', '970407', 'Techcombank', '9704 •••• •••• 0026', '970407xxxxxx0026-0f2c0bce79d6cc16', '2027-01-04 11:34:00.013327+00');

INSERT INTO public.statement_rows (id, account_id, transaction_id, direction, type, source, day, balance_after, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 1, '6b8b624f-e74a-4163-9bd1-070299916933', 'in', 'topup', 'bankTransfer', '2026-11-26', 3000000, '2026-11-26 02:02:00+00'),
	(2, 2, 'bf813470-51fe-4ad7-a20d-39988b2d8be0', 'in', 'topup', 'bankTransfer', '2026-11-26', 12000000, '2026-11-26 03:15:00+00'),
	(3, 3, 'a8866dfe-47ed-45ea-9ef1-c4e24ddcb872', 'in', 'topup', 'bankTransfer', '2026-11-26', 1500000, '2026-11-26 04:30:00+00'),
	(4, 4, '11dedf3c-abaa-4dd5-ba67-6821eda00e4c', 'in', 'topup', 'bankTransfer', '2026-11-26', 1000000, '2026-11-26 07:05:00+00'),
	(5, 1, 'eda47af3-da56-4d4d-b729-55722070261e', 'out', 'pay', 'wallet', '2026-11-28', 2755000, '2026-11-28 01:20:00.073984+00'),
	(6, 5, 'eda47af3-da56-4d4d-b729-55722070261e', 'in', 'pay', 'wallet', '2026-11-28', 245000, '2026-11-28 01:20:00.073984+00'),
	(7, 5, '91f7b6ee-3fb0-4c7c-aeba-3735d23e96c4', 'out', 'payout', 'pharmacy', '2026-11-29', 0, '2026-11-28 17:20:00.026632+00'),
	(8, 10, '9164270b-82ed-4a62-ab8b-bf2330bce422', 'in', 'cardLoad', 'wallet', '2026-11-30', 500000, '2026-11-30 02:15:00.087318+00'),
	(9, 1, '9164270b-82ed-4a62-ab8b-bf2330bce422', 'out', 'cardLoad', 'wallet', '2026-11-30', 2255000, '2026-11-30 02:15:00.087318+00'),
	(10, 7, '44d218a8-1b7b-446a-a036-7f1c1da79a0c', 'in', 'pay', 'wallet', '2026-12-02', 58000, '2026-12-02 09:45:00.061218+00'),
	(11, 1, '44d218a8-1b7b-446a-a036-7f1c1da79a0c', 'out', 'pay', 'wallet', '2026-12-02', 2197000, '2026-12-02 09:45:00.061218+00'),
	(12, 7, '56ce27e1-6dbc-4b84-a092-16e1bde24a6c', 'out', 'payout', 'pharmacy', '2026-12-03', 0, '2026-12-02 17:20:00.019795+00'),
	(13, 8, '4313d339-a35c-4a20-9df9-72e80e002298', 'in', 'pay', 'wallet', '2026-12-06', 132000, '2026-12-06 02:31:00.063947+00'),
	(14, 1, '4313d339-a35c-4a20-9df9-72e80e002298', 'out', 'pay', 'wallet', '2026-12-06', 2065000, '2026-12-06 02:31:00.063947+00'),
	(15, 8, '62c45163-6b6d-41fd-b09b-41b196c1fdb8', 'out', 'payout', 'pharmacy', '2026-12-07', 0, '2026-12-06 17:20:00.011237+00'),
	(16, 2, '855cf056-d934-4c5e-91aa-1ba7ad963398', 'out', 'pay', 'wallet', '2026-12-08', 11904000, '2026-12-08 11:12:00.075584+00'),
	(17, 5, '855cf056-d934-4c5e-91aa-1ba7ad963398', 'in', 'pay', 'wallet', '2026-12-08', 96000, '2026-12-08 11:12:00.075584+00'),
	(18, 5, '6aa9f248-690d-4eef-90b5-28db0147d201', 'out', 'payout', 'pharmacy', '2026-12-09', 0, '2026-12-08 17:20:00.013394+00'),
	(19, 1, '9a980764-580a-4641-a4cb-5b8c2cc6e27b', 'in', 'transfer', 'wallet', '2026-12-10', 3565000, '2026-12-10 12:20:00.076428+00'),
	(20, 2, '9a980764-580a-4641-a4cb-5b8c2cc6e27b', 'out', 'transfer', 'wallet', '2026-12-10', 10404000, '2026-12-10 12:20:00.076428+00'),
	(21, 11, 'cabb9c88-208c-4f7d-b790-3343c95710e0', 'in', 'cardLoad', 'wallet', '2026-12-11', 200000, '2026-12-11 03:40:00.085276+00'),
	(22, 2, 'cabb9c88-208c-4f7d-b790-3343c95710e0', 'out', 'cardLoad', 'wallet', '2026-12-11', 10204000, '2026-12-11 03:40:00.085276+00'),
	(23, 5, 'aac1df19-74a7-49a0-a5f4-e59637bdbc19', 'in', 'pay', 'wallet', '2026-12-13', 310500, '2026-12-13 00:55:00.069823+00'),
	(24, 1, 'aac1df19-74a7-49a0-a5f4-e59637bdbc19', 'out', 'pay', 'wallet', '2026-12-13', 3254500, '2026-12-13 00:55:00.069823+00'),
	(25, 5, '019f26e1-ab5b-41e8-9a47-3d0c43f7ffbb', 'out', 'payout', 'pharmacy', '2026-12-14', 0, '2026-12-13 17:20:00.015736+00'),
	(26, 5, '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', 'in', 'pay', 'card', '2026-12-15', 128000, '2026-12-15 01:05:00.087122+00'),
	(27, 10, '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', 'out', 'pay', 'card', '2026-12-15', 372000, '2026-12-15 01:05:00.087122+00'),
	(28, 1, '6357b4de-c2ef-4f67-8c9c-5e3eb3e5ec79', 'out', 'pay', 'card', '2026-12-15', NULL, '2026-12-15 01:05:00.087122+00'),
	(29, 5, '44a3b6dc-565e-4745-a682-870c7f335dac', 'out', 'payout', 'pharmacy', '2026-12-16', 0, '2026-12-15 17:20:00.018756+00'),
	(30, 1, 'a549a163-ccda-4172-8890-ee82e0219ac8', 'out', 'pay', 'wallet', '2026-12-17', 3213500, '2026-12-17 08:08:00.058444+00'),
	(31, 7, 'a549a163-ccda-4172-8890-ee82e0219ac8', 'in', 'pay', 'wallet', '2026-12-17', 41000, '2026-12-17 08:08:00.058444+00'),
	(32, 7, 'f80476c7-579c-4919-aac2-7dc67e3eb3e4', 'out', 'payout', 'pharmacy', '2026-12-18', 0, '2026-12-17 17:20:00.011564+00'),
	(33, 1, '878221be-eef9-41c4-85ae-d30b089b2a9f', 'out', 'transfer', 'wallet', '2026-12-19', 2913500, '2026-12-19 02:48:00.086641+00'),
	(34, 1, 'b2768a68-6166-4f22-8d8c-dec67b86633f', 'out', 'pay', 'bankCard', '2026-12-19', NULL, '2026-12-19 02:48:00.001072+00'),
	(35, 5, 'b2768a68-6166-4f22-8d8c-dec67b86633f', 'in', 'pay', 'bankCard', '2026-12-19', 368000, '2026-12-19 02:48:00.023722+00'),
	(36, 5, 'b1a71ef4-0fc2-4bbf-ad0c-4fd9cafed80d', 'out', 'payout', 'pharmacy', '2026-12-20', 0, '2026-12-19 17:20:00.008104+00'),
	(37, 1, 'a16af4fa-96cb-4d28-99e8-91d18831f7de', 'in', 'topup', 'bankTransfer', '2026-12-21', 4913500, '2026-12-21 01:41:00+00'),
	(38, 8, '485435be-d372-4ba3-b668-a81cb38a5e5c', 'in', 'pay', 'wallet', '2026-12-22', 420000, '2026-12-22 03:26:00.037154+00'),
	(39, 1, '485435be-d372-4ba3-b668-a81cb38a5e5c', 'out', 'pay', 'wallet', '2026-12-22', 4493500, '2026-12-22 03:26:00.037154+00'),
	(40, 8, '6c0e3683-e187-40fe-a52a-3b90a501e7a2', 'out', 'payout', 'pharmacy', '2026-12-23', 0, '2026-12-22 17:20:00.006826+00'),
	(41, 10, 'fb7d36d7-a41e-488c-a3f2-f14ab86fd762', 'out', 'cardToWallet', 'card', '2026-12-24', 322000, '2026-12-24 09:22:00.104676+00'),
	(42, 1, 'fb7d36d7-a41e-488c-a3f2-f14ab86fd762', 'in', 'cardToWallet', 'card', '2026-12-24', 4543500, '2026-12-24 09:22:00.104676+00'),
	(43, 7, 'e977d5d2-70d3-427e-85bf-8fb18ddfdb75', 'in', 'pay', 'wallet', '2026-12-26', 175000, '2026-12-26 12:40:00.038184+00'),
	(44, 2, 'e977d5d2-70d3-427e-85bf-8fb18ddfdb75', 'out', 'pay', 'wallet', '2026-12-26', 10029000, '2026-12-26 12:40:00.038184+00'),
	(45, 7, 'a58410b2-88d6-4a18-8e81-57faf080f2e2', 'out', 'payout', 'pharmacy', '2026-12-27', 0, '2026-12-26 17:20:00.007557+00'),
	(46, 5, 'ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', 'in', 'pay', 'wallet', '2026-12-28', 245000, '2026-12-28 01:14:00.036926+00'),
	(47, 1, 'ed0f6644-daf4-4dba-aa0e-72a2edefb1ee', 'out', 'pay', 'wallet', '2026-12-28', 4298500, '2026-12-28 01:14:00.036926+00'),
	(48, 5, 'ec26c612-96eb-4dd7-bb20-7a205e9e83da', 'out', 'payout', 'pharmacy', '2026-12-29', 0, '2026-12-28 17:20:00.007196+00'),
	(49, 7, '39e1cb1d-d52a-4a8e-ba29-f558b9a45066', 'in', 'pay', 'card', '2026-12-30', 86000, '2026-12-30 02:48:00.070543+00'),
	(50, 10, '39e1cb1d-d52a-4a8e-ba29-f558b9a45066', 'out', 'pay', 'card', '2026-12-30', 236000, '2026-12-30 02:48:00.070543+00'),
	(51, 1, '39e1cb1d-d52a-4a8e-ba29-f558b9a45066', 'out', 'pay', 'card', '2026-12-30', NULL, '2026-12-30 02:48:00.070543+00'),
	(52, 1, 'c71decf0-8548-4730-943b-f9d6d6ff29a8', 'out', 'transfer', 'wallet', '2026-12-30', 4098500, '2026-12-30 08:32:00.04506+00'),
	(53, 11, 'c71decf0-8548-4730-943b-f9d6d6ff29a8', 'in', 'transfer', 'wallet', '2026-12-30', 400000, '2026-12-30 08:32:00.04506+00'),
	(54, 1, 'ae8c2a54-1a17-4da8-8769-44d2e01b797a', 'in', 'topup', 'bankCard', '2026-12-30', 4398500, '2026-12-30 13:05:00.002904+00'),
	(55, 7, '35c270a8-dcf7-4e16-91e3-3375f8cda28d', 'out', 'payout', 'pharmacy', '2026-12-31', 0, '2026-12-30 17:20:00.008704+00'),
	(56, 1, 'ca3fa9b6-77e0-434b-b2ed-b2e969e0b0a9', 'out', 'pay', 'wallet', '2027-01-01', 4371000, '2027-01-01 04:03:00.041791+00'),
	(57, 8, 'ca3fa9b6-77e0-434b-b2ed-b2e969e0b0a9', 'in', 'pay', 'wallet', '2027-01-01', 27500, '2027-01-01 04:03:00.041791+00'),
	(58, 8, '140aa83d-3165-4ba1-bf6c-e6e1777f699b', 'out', 'payout', 'pharmacy', '2027-01-02', 0, '2027-01-01 17:20:00.006439+00'),
	(59, 1, 'eec2ab14-6e02-4fc5-a3eb-5920f964b29d', 'out', 'transfer', 'wallet', '2027-01-03', 4221000, '2027-01-03 13:05:00.079936+00'),
	(60, 2, 'eec2ab14-6e02-4fc5-a3eb-5920f964b29d', 'in', 'transfer', 'wallet', '2027-01-03', 10179000, '2027-01-03 13:05:00.079936+00'),
	(61, 2, '1fd7de6d-aa63-4ade-b479-06a8a3e31fc4', 'out', 'pay', 'bankCard', '2027-01-04', NULL, '2027-01-04 11:31:00.001009+00'),
	(62, 2, '1bf19dde-cafd-4803-bc81-76166f12a492', 'out', 'pay', 'bankCard', '2027-01-04', NULL, '2027-01-04 11:34:00.000975+00'),
	(63, 5, '1bf19dde-cafd-4803-bc81-76166f12a492', 'in', 'pay', 'bankCard', '2027-01-04', 520000, '2027-01-04 11:34:00.01563+00'),
	(64, 5, '1f7c76c0-4931-4012-aec4-13d8bd2a6683', 'out', 'payout', 'pharmacy', '2027-01-05', 0, '2027-01-04 17:20:00.018122+00'),
	(65, 1, '7cc5b38c-a5a1-4e68-93d6-0fbf20895e14', 'in', 'topup', 'bankTransfer', '2027-01-06', 4721000, '2027-01-06 03:02:00+00'),
	(66, 7, 'f559179d-bfd9-4ff0-b7e0-bae00640253a', 'in', 'pay', 'wallet', '2027-01-06', 72500, '2027-01-06 10:51:00.052579+00'),
	(67, 1, 'f559179d-bfd9-4ff0-b7e0-bae00640253a', 'out', 'pay', 'wallet', '2027-01-06', 4648500, '2027-01-06 10:51:00.052579+00'),
	(68, 7, '7a79bc46-8042-44a7-aed8-2b679f090c5f', 'out', 'payout', 'pharmacy', '2027-01-07', 0, '2027-01-06 17:20:00.00926+00'),
	(69, 1, '0dc4d8e1-4a6b-41bc-9d82-ee12fed06275', 'out', 'transfer', 'wallet', '2027-01-07', 4398500, '2027-01-07 00:58:00.057945+00'),
	(70, 1, '32f08aa8-9c3c-4680-98cd-62214fbff325', 'out', 'cardLoad', 'wallet', '2027-01-08', 4348500, '2027-01-08 01:30:00.092858+00'),
	(71, 10, '32f08aa8-9c3c-4680-98cd-62214fbff325', 'in', 'cardLoad', 'wallet', '2027-01-08', 536000, '2027-01-08 01:30:00.092858+00'),
	(72, 1, 'c9e82e60-30dc-4051-8e33-7a7628b70195', 'out', 'transfer', 'wallet', '2027-01-08', 4148500, '2027-01-08 03:37:00.091099+00'),
	(73, 10, '4a75c621-c773-4fa9-be08-0bf52e96e10f', 'out', 'pay', 'card', '2027-01-09', 482000, '2027-01-09 02:04:00.07667+00'),
	(74, 5, '4a75c621-c773-4fa9-be08-0bf52e96e10f', 'in', 'pay', 'card', '2027-01-09', 54000, '2027-01-09 02:04:00.07667+00'),
	(75, 1, '4a75c621-c773-4fa9-be08-0bf52e96e10f', 'out', 'pay', 'card', '2027-01-09', NULL, '2027-01-09 02:04:00.07667+00'),
	(76, 1, 'a655028b-4a25-4289-964d-ef7138723154', 'out', 'transfer', 'wallet', '2027-01-09', 3648500, '2027-01-09 07:05:00.09387+00'),
	(77, 5, 'f417e10d-81ab-4139-807a-a7621f635821', 'in', 'pay', 'wallet', '2027-01-09', 466000, '2027-01-09 10:20:00.053702+00'),
	(78, 2, 'f417e10d-81ab-4139-807a-a7621f635821', 'out', 'pay', 'wallet', '2027-01-09', 9767000, '2027-01-09 10:20:00.053702+00'),
	(79, 1, '6c11cb70-9cb7-4239-a2bc-83d4ba845570', 'in', 'transfer', 'wallet', '2027-01-09', 4648500, '2027-01-09 13:40:00.054971+00'),
	(80, 2, '6c11cb70-9cb7-4239-a2bc-83d4ba845570', 'out', 'transfer', 'wallet', '2027-01-09', 8767000, '2027-01-09 13:40:00.054971+00'),
	(81, 5, 'a2b26013-8d00-49f2-8277-bf96cbe93754', 'out', 'payout', 'pharmacy', '2027-01-10', 0, '2027-01-09 17:20:00.00899+00'),
	(82, 72, 'cca8b5ce-14fc-409b-8656-726e9578eed8', 'in', 'topup', 'bankTransfer', '2027-01-10', 27500, '2027-01-09 23:31:00.05779+00'),
	(83, 5, 'adc4610f-af25-4e9e-84fd-b332930d40a8', 'in', 'pay', 'wallet', '2027-01-10', 27500, '2027-01-09 23:31:00.118247+00'),
	(84, 72, 'adc4610f-af25-4e9e-84fd-b332930d40a8', 'out', 'pay', 'wallet', '2027-01-10', 0, '2027-01-09 23:31:00.118247+00'),
	(85, 2, 'f090499e-517c-46a4-a396-e87acc1690d4', 'out', 'pay', 'wallet', '2027-01-10', 8713000, '2027-01-09 23:47:00.045943+00'),
	(86, 5, 'f090499e-517c-46a4-a396-e87acc1690d4', 'in', 'pay', 'wallet', '2027-01-10', 81500, '2027-01-09 23:47:00.045943+00'),
	(87, 73, '67e450eb-45b2-460c-89d6-8e88feb66f20', 'in', 'topup', 'bankTransfer', '2027-01-10', 412000, '2027-01-09 23:58:00.069312+00'),
	(88, 5, 'daf3754b-143f-4165-9820-d3dc4fdf8564', 'in', 'pay', 'wallet', '2027-01-10', 493500, '2027-01-09 23:58:00.126416+00'),
	(89, 73, 'daf3754b-143f-4165-9820-d3dc4fdf8564', 'out', 'pay', 'wallet', '2027-01-10', 0, '2027-01-09 23:58:00.126416+00'),
	(90, 2, '24ffe0a7-e5d9-4978-81bf-df38f9991564', 'out', 'pay', 'bankCard', '2027-01-10', NULL, '2027-01-09 23:58:00.000827+00'),
	(91, 5, '24ffe0a7-e5d9-4978-81bf-df38f9991564', 'in', 'pay', 'bankCard', '2027-01-10', 621500, '2027-01-09 23:58:00.020414+00'),
	(92, 74, '91ecefb4-dd8a-41c2-ba6d-5588cb0ad0d9', 'in', 'topup', 'bankTransfer', '2027-01-10', 86000, '2027-01-10 00:04:00.05283+00'),
	(93, 5, '9a2b31ed-c533-4256-967d-17b7dfa7d456', 'in', 'pay', 'wallet', '2027-01-10', 707500, '2027-01-10 00:04:00.122166+00'),
	(94, 74, '9a2b31ed-c533-4256-967d-17b7dfa7d456', 'out', 'pay', 'wallet', '2027-01-10', 0, '2027-01-10 00:04:00.122166+00'),
	(95, 5, 'f23f7077-bb38-4700-a6d4-cc36dc602dbf', 'in', 'pay', 'wallet', '2027-01-10', 870500, '2027-01-10 00:12:00.062464+00'),
	(96, 1, 'f23f7077-bb38-4700-a6d4-cc36dc602dbf', 'out', 'pay', 'wallet', '2027-01-10', 4485500, '2027-01-10 00:12:00.062464+00'),
	(97, 75, '5fd99fbd-6560-4b04-be9f-30efee07e38f', 'in', 'topup', 'bankTransfer', '2027-01-10', 1240000, '2027-01-10 00:26:00.050218+00'),
	(98, 5, 'b6692c7f-42c7-4470-ae53-1af10184cd13', 'in', 'pay', 'wallet', '2027-01-10', 2110500, '2027-01-10 00:26:00.102695+00'),
	(99, 75, 'b6692c7f-42c7-4470-ae53-1af10184cd13', 'out', 'pay', 'wallet', '2027-01-10', 0, '2027-01-10 00:26:00.102695+00');

INSERT INTO public.token_devices (user_id, device_id, secret_ref, pin_hash, spent_time_steps, failed_count, locked_until, restricted_since, restricted_until, created_at) VALUES
	('eb779d64-6f1c-42c4-972d-237365f7ae47', 'sample-device', 'c299f63db6f3734d0683a81d0e45ff27', '$argon2id$v=19$m=19456,t=2,p=1$QwhhrPUegzBGCCHEmDNmzA$oDDqoSyKSzyoQB3rGFAhU9vKcyDXxI1HMQsY8t92eng', '{}', 0, NULL, NULL, NULL, '2026-11-11 04:51:56.951723+00'),
	('0ee441d0-c910-4b7b-ae68-2878aa86e102', 'sample-device', 'c0fcf3c96381e10221f53c7938df7bd4', '$argon2id$v=19$m=19456,t=2,p=1$4xzDuPf+f0+pVYqRklJKiQ$GfKzwArpzSx8Z5ggYYX/7B5ekUM+8Z5RakV0lalW54w', '{}', 0, NULL, NULL, NULL, '2026-11-11 04:51:56.993816+00'),
	('8873ae9c-9940-40c4-aa87-c544172be620', 'sample-device', '18949f30d049fd8294d81549c3958b85', '$argon2id$v=19$m=19456,t=2,p=1$7v3fm1NKqfUeg/A+Z0zJuQ$NqBEb54W6REFjQI3U/L6rJPx5Q3KpRA0As5PNqgT+YA', '{59984582}', 0, NULL, NULL, NULL, '2027-01-09 23:31:00.052336+00'),
	('5d6f606a-25b4-4613-8c4e-ab404ead1ced', 'sample-device', '3667a5b4e214856732fbb1dd484e1a3c', '$argon2id$v=19$m=19456,t=2,p=1$Xat1ztn7v/c+J+T835vTGg$TdxiwK4Qjb71zgR2LaRIAjWJ5SLotMmcnRtvCWfG93Y', '{59984614}', 0, NULL, NULL, NULL, '2026-11-11 04:51:56.912622+00'),
	('6d5c0e23-5fad-4939-910f-0fe232e7c5c4', 'sample-device', '4d109fd6fd06d09fb78a7fc31f27119e', '$argon2id$v=19$m=19456,t=2,p=1$7h2DMOY8h3DO+R9DiFGKkQ$LADrwpIbO2qgCgr0T6Q6Ik6j5kSTdFdK71hgIipg7Hs', '{59984636}', 0, NULL, NULL, NULL, '2027-01-09 23:58:00.059478+00'),
	('1bf836df-8ac6-4ee5-92dc-3f5a65ecdeb1', 'sample-device', '45a4dd37b2538d5ddd6f623ca9350d3c', '$argon2id$v=19$m=19456,t=2,p=1$pBSiFGKstbZWam2NsZYyxg$khkJNFRNfkrPHSHuDq/uv0QwTT4KavywUE7h3dYmsWs', '{59984648}', 0, NULL, NULL, NULL, '2027-01-10 00:04:00.047691+00'),
	('4d4bbba4-85a1-471f-964d-703794043f92', 'sample-device', '88f9ee99202895abce08d57c67d6d534', '$argon2id$v=19$m=19456,t=2,p=1$ROg9x9jbW2stBUDo/f8fAw$bNLlKBQMrq6woyFNE0zkfa03utYfM76gWTmcMbuY2Sk', '{59984664}', 0, NULL, NULL, NULL, '2026-11-11 04:51:56.850633+00'),
	('44ffe0ea-53d9-4415-ac47-cad26adbbfed', 'sample-device', '70c74131dbbaa81969bb1878da4571be', '$argon2id$v=19$m=19456,t=2,p=1$4rw3hrDW+n9PiRGCMEaIcQ$xCpnQAp7+3QviiA6uid7pK1T/t0+GIXTzimnbTGpfck', '{59984692}', 0, NULL, NULL, NULL, '2027-01-10 00:26:00.04282+00');

SELECT pg_catalog.setval('public.card_events_id_seq', 12, true);

SELECT pg_catalog.setval('public.card_token_deletions_id_seq', 1, true);

SELECT pg_catalog.setval('public.complaints_sequence_number_seq', 2, true);

SELECT pg_catalog.setval('public.ledger_accounts_id_seq', 75, true);

SELECT pg_catalog.setval('public.ledger_entries_id_seq', 164, true);

SELECT pg_catalog.setval('public.mail_outbox_id_seq', 3, true);

SELECT pg_catalog.setval('public.national_id_submissions_id_seq', 1, false);

SELECT pg_catalog.setval('public.notifications_sequence_number_seq', 127, true);

SELECT pg_catalog.setval('public.operator_commands_id_seq', 1, false);

SELECT pg_catalog.setval('public.pharmacy_payouts_id_seq', 16, true);

SELECT pg_catalog.setval('public.pharmacy_revisions_id_seq', 1, true);

SELECT pg_catalog.setval('public.statement_rows_id_seq', 99, true);
