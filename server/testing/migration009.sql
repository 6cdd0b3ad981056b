-- Test data as release 0.1.0 wrote it, search included. Never change it.
insert into installation ("name", "value") values
  ('mode', 'local'),
  ('searchBuiltFrom', '6af39ac73f1d113e132b247192d283965149d6dd47569583e3537c15f60cd6d4'),
  ('searchCheckedAt', '1799231764881');
insert into rate_counts ("key", "uses", "ends_at") values
  ('kzEmnJLZr6m5OhVoeMOjKI-AnNcW8zKlq39-BNyl8nU', 1, 1799238966146);
insert into jobs ("id", "kind", "payload", "unique_key", "run_at", "attempts") values
  (1, 'discardLooseUploads', '{}', 'discardLooseUploads', 1799238966146, 0),
  (2, 'dropLapsedCounts', '{}', 'dropLapsedCounts', 1799238966146, 0),
  (3, 'discardExpiredCodes', '{}', 'discardExpiredCodes', 1799238966146, 0),
  (4, 'endIdleSessions', '{}', 'endIdleSessions', 1799238966146, 0),
  (5, 'expireListings', '{}', 'expireListings', 1799235426146, 0),
  (6, 'queueDigests', '{}', 'queueDigests', 1799238966146, 0),
  (13, 'mailUnread', '{"conversationId":1,"userId":175708535754735,"readSeq":0}', 'unread:1:175708535754735:0', 1799236266146, 0),
  (14, 'mailUnread', '{"conversationId":1,"userId":232424760678543,"readSeq":0}', 'unread:1:232424760678543:0', 1799236266146, 0);
insert into users ("id", "auth_id", "email", "status", "display_name", "kind", "bio", "avatar_key", "home_name", "home_lat", "home_lng", "business_city", "phone", "show_phone", "website", "language", "notify_messages", "notify_matches", "notify_following", "notify_expired", "rating_count", "rating_sum", "created_at") values
  (169805735073425, 'a5db14e6-4b8b-4b57-bf68-1485fb039d9a', 'moderator@demo.example', 'active', 'Test Moderator', 'rider', '', null, null, null, null, null, null, 0, null, 'en', 1, 1, 1, 1, 0, 0, 1799231766146),
  (175708535754735, 'd76e4f3a-40d3-4d58-acb9-854b268dcae7', 'school@test.example', 'active', 'École Levante', 'school', '', null, 'Tarifa', 36.0139, -5.607, 'Tarifa', null, 0, null, 'en', 1, 1, 1, 1, 1, 5, 1799231766146),
  (232424760678543, '7a644e02-1275-49a8-b019-e945b56151ef', 'rider@test.example', 'active', 'Test Rider', 'rider', '', null, 'Tarifa', 36.0139, -5.607, null, null, 0, null, 'en', 1, 1, 1, 1, 0, 0, 1799231766146);
insert into sessions ("id", "user_id", "generation", "refreshed_at") values
  ('f2a23eec-f50f-4a9f-853b-489b879dfd68', 175708535754735, 0, 1799235366146),
  ('8de332cd-db76-40b9-98c8-ce17cf1424c6', 232424760678543, 0, 1799235366146),
  ('afe1eeaa-0c94-46e8-9997-43f8b6d63f95', 169805735073425, 0, 1799235366146);
insert into sign_in_codes ("email", "code_hash", "tries", "expires_at") values
  ('waiting@test.example', 'sactxt8hKIxzW7mV51BskpVEfMBWZa2jgyQj0pYLxm4', 0, 1799235966146);
insert into identities ("provider", "subject", "user_id") values
  ('apple', 'sub-1', 232424760678543);
insert into uploads ("key", "owner_id", "width", "height", "purpose", "loose_since") values
  ('aedee92f5c364eb4c5d13c08ebd8733d', 175708535754735, 64, 48, 'public', null);
insert into upload_holders ("holder", "upload_key") values
  ('listing:2', 'aedee92f5c364eb4c5d13c08ebd8733d'),
  ('listing:3', 'aedee92f5c364eb4c5d13c08ebd8733d'),
  ('report:2', 'aedee92f5c364eb4c5d13c08ebd8733d');
insert into listings ("id", "owner_id", "client_id", "status", "status_before_hiding", "type", "category", "subtype", "title", "description", "price", "currency", "negotiable", "brand", "model", "size", "year", "condition", "facts", "photos", "radius", "place_name", "lat", "lng", "public_lat", "public_lng", "buyer_id", "save_count", "created_at", "updated_at", "published_at", "expires_at") values
  (1, 232424760678543, null, 'active', null, 'wanted', 'kite', null, 'Wanted kite', '', null, 'EUR', 0, null, null, null, null, null, '{}', '[]', 100, 'Tarifa', 36.0139, -5.607, 36.019204, -5.606267, null, 0, 1799231766146, 1799231766146, 1799231766146, 1804415766146),
  (2, 175708535754735, null, 'sold', null, 'sell', 'kite', null, 'Ozone Enduro 12', '', 60000, 'EUR', 0, null, null, null, null, 'good', '{}', '[{"key":"aedee92f5c364eb4c5d13c08ebd8733d","width":64,"height":48}]', null, 'Tarifa', 36.0139, -5.607, 36.010264, -5.601217, 232424760678543, 0, 1799231766146, 1799235366146, 1799231766146, 1804415766146),
  (3, 175708535754735, null, 'active', null, 'sell', 'kite', null, 'Duotone Evo 9 m²', '', 60000, 'EUR', 0, 'Duotone', 'Evo', '9', 2024, 'good', '{"barIncluded":"no"}', '[{"key":"aedee92f5c364eb4c5d13c08ebd8733d","width":64,"height":48}]', null, 'Tarifa', 36.0139, -5.607, 36.010197, -5.597469, null, 1, 1799235366146, 1799235366146, 1799235366146, 1804419366146);
insert into search_listings ("id", "owner_id", "published_at", "expires_at", "x", "y", "z", "traits", "price", "size", "cell", "region", "world", "tile", "public_lat", "public_lng", "brand", "model", "words") values
  (1, 232424760678543, 1799231766146, 1804415766146, 0.8050042901588279, -0.07903065731590808, 0.5879815031360232, 1048582, 1000000000000000000, null, 137006667, 951638, 0, 660185, 36019204, -5606267, '', '', ' kite wanted '),
  (3, 175708535754735, 1799235366146, 1804419366146, 0.8050042901588279, -0.07903065731590808, 0.5879815031360232, 64435396613, 60000, 9, 137006667, 951638, 0, 660185, 36010197, -5597469, 'duotone', 'evo', ' =m²=9 kite evo 2024 duotone 9 ');
insert into search_cards ("id", "card") values
  (1, '{"id":"1","ownerId":"232424760678543","type":"wanted","category":"kite","subtype":null,"title":"Wanted kite","description":"","price":null,"currency":"EUR","negotiable":false,"brand":null,"model":null,"size":null,"year":null,"condition":null,"facts":{},"radius":100,"photos":[],"location":{"name":"Tarifa","publicLat":36.019204,"publicLng":-5.606267},"createdAt":"2027-01-06T10:36:06.146Z","updatedAt":"2027-01-06T10:36:06.146Z","publishedAt":"2027-01-06T10:36:06.146Z","expiresAt":"2027-03-07T10:36:06.146Z"}'),
  (3, '{"id":"3","ownerId":"175708535754735","type":"sell","category":"kite","subtype":null,"title":"Duotone Evo 9 m\u00b2","description":"","price":60000,"currency":"EUR","negotiable":false,"brand":"Duotone","model":"Evo","size":"9","year":2024,"condition":"good","facts":{"barIncluded":"no"},"radius":null,"photos":[{"key":"aedee92f5c364eb4c5d13c08ebd8733d","url":"/media/aedee92f5c364eb4c5d13c08ebd8733d.jpg","thumbUrl":"/media/aedee92f5c364eb4c5d13c08ebd8733d.thumb.jpg","width":64,"height":48,"order":0}],"location":{"name":"Tarifa","publicLat":36.010197,"publicLng":-5.597469},"createdAt":"2027-01-06T11:36:06.146Z","updatedAt":"2027-01-06T11:36:06.146Z","publishedAt":"2027-01-06T11:36:06.146Z","expiresAt":"2027-03-07T11:36:06.146Z"}');
insert into search_words ("word", "region", "published_at", "id") values
  ('2024', 951638, 1799235366146, 3),
  ('9', 951638, 1799235366146, 3),
  ('=m²=9', 951638, 1799235366146, 3),
  ('duotone', 951638, 1799235366146, 3),
  ('evo', 951638, 1799235366146, 3),
  ('kite', 951638, 1799231766146, 1),
  ('kite', 951638, 1799235366146, 3),
  ('wanted', 951638, 1799231766146, 1);
insert into blocks ("blocker_id", "blocked_id", "created_at") values
  (232424760678543, 169805735073425, 1799231766146);
insert into follows ("follower_id", "followee_id", "created_at", "seen_at") values
  (232424760678543, 175708535754735, 1799231766146, 1799231766146);
insert into saves ("user_id", "listing_id", "saved_price", "saved_currency", "created_at") values
  (232424760678543, 3, 60000, 'EUR', 1799235366146);
insert into ratings ("id", "listing_id", "rater_id", "rated_id", "stars", "note", "created_at") values
  (1, 2, 232424760678543, 175708535754735, 5, 'As described', 1799235366146);
delete from folded_names;
insert into folded_names ("user_id", "name", "unfolded") values
  (169805735073425, 'test moderator', null),
  (175708535754735, 'ecole levante', null),
  (232424760678543, 'test rider', null);
insert into conversations ("id", "listing_id", "starter_id", "recipient_id", "pair", "last_seq", "created_at") values
  (1, 2, 232424760678543, 175708535754735, null, 2, 1799235366146);
insert into participants ("conversation_id", "user_id", "other_id", "read_seq", "unread", "active_at") values
  (1, 232424760678543, 175708535754735, 0, 1, 1799235366146),
  (1, 175708535754735, 232424760678543, 0, 1, 1799235366146);
insert into messages ("id", "conversation_id", "sender_id", "seq", "text", "photo_key", "client_id", "sent_at") values
  (1, 1, 232424760678543, 1, 'Still there? 🪁', null, '0bc99fd1-fbda-4a6c-ae6e-18ec0d205afc', 1799235366146),
  (2, 1, 175708535754735, 2, 'Yes', null, 'ebf3a621-da62-49b9-b29f-b3c919578afd', 1799235366146);
insert into reports ("id", "reporter_id", "target_type", "target_id", "author_id", "reason", "note", "copy", "state", "created_at") values
  (1, 232424760678543, 'user', 175708535754735, 175708535754735, 'other', 'A test', '{"version":1,"title":"École Levante","text":"","details":[null,"Tarifa"],"photoKeys":[]}', 'dismissed', 1799235366146),
  (2, 232424760678543, 'listing', 3, 175708535754735, 'scam', null, '{"version":1,"title":"Duotone Evo 9 m²","text":"","category":"kite","price":60000,"currency":"EUR","details":["Duotone","Evo","9","Tarifa"],"photoKeys":["aedee92f5c364eb4c5d13c08ebd8733d"]}', 'open', 1799235366146);
insert into moderation_log ("id", "moderator_id", "action", "target_type", "target_id", "author_id", "note", "created_at") values
  (1, 169805735073425, 'dismiss', 'user', 175708535754735, 175708535754735, null, 1799235366146);
insert into usage_events ("install_id", "user_id", "name", "screen", "created_at") values
  ('abababababababababababababababab', 232424760678543, 'link_shared', null, 1799235366146);
insert into match_notices ("user_id", "offer_id", "wanted_id", "seen", "created_at") values
  (232424760678543, 2, 1, 0, 1799231766146),
  (232424760678543, 3, 1, 0, 1799235366146);
insert into digest_items ("user_id", "kind", "listing_id") values
  (232424760678543, 'matches', 3),
  (232424760678543, 'following', 3);
insert into digests ("user_id", "sent_at") values
  (232424760678543, 1799235366146);
