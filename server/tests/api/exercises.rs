use crate::support::*;

#[sqlx::test]
async fn catalogue_has_at_least_200_exercises(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let catalogue = user.get_json("/exercises").await;

    assert!(catalogue["exercises"].as_array().unwrap().len() >= 200);
}

#[sqlx::test]
async fn account_has_catalogue_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let catalogue = user.get_json("/exercises").await;
    let account = user.get_json("/me").await;

    assert_eq!(
        account["catalogueVersion"],
        catalogue["version"].as_str().unwrap()
    );
}

#[sqlx::test]
async fn custom_exercise_cannot_use_catalogue_id(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let result = user
        .push(&build_exercise("Renamed").with("/id", BENCH_PRESS_ID))
        .await;

    assert_eq!(result["status"], "invalid");
}

#[sqlx::test]
async fn renamed_exercise_is_found_by_its_new_name(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let exercise = build_exercise("Viking Press");
    user.store([&exercise, &build_workout_of(&exercise, "public")])
        .await;

    user.store([&exercise.with("/name", "Saxon Press")]).await;

    let page = user.get_json("/explore?q=saxon").await;
    assert_eq!(page["workouts"][0]["title"], "Heavy Push");
}

#[sqlx::test]
async fn renamed_exercise_has_its_new_name_on_cards(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let exercise = build_exercise("Viking Press");
    user.store([&exercise]).await;
    let post = user
        .share(&build_workout_of(&exercise, "public"), "public")
        .await;

    user.store([&exercise.with("/name", "Saxon Press")]).await;

    let content = &user.get_json(&post.path()).await["post"]["content"];
    assert_eq!(content["exercises"][0]["name"], "Saxon Press");
}
