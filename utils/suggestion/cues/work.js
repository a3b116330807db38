export default {
  laptop: {
    direct: `amazon_turk chromebook comp computer_died debug deploy desktop developer excel
      freelance freelancing graphics_card hard_drive hit_on_mturk home_office laptop_died macbook
      mechanical_turk mturk online_class pc_build program_a programmer prolific software turk
      turking website wi_fi wifi work_from_home ⌨ 💻 🖥`,
    related: `ai algorithm automate batch blog browse bug chatgpt code database digital download
      electronics email engineer gadget google hits inbox ipad javascript keyboard linux monitor
      network online photoshop powerpoint printer python qualification reddit robot router server
      spreadsheet survey tablet tech technology upload web webinar windows_update youtube zoom`,
    weak: `account assignment data design desk edit file install project report research screen
      site system task update video work working`
  },
  briefcase: {
    direct: `appraisal at_work bad_day_at_work boss co_worker colleague coworker cv employee
      employer from_work get_a_job get_a_new_job get_hired get_off_work get_the_job
      good_day_at_work hand_in_my_notice internship job_hunt job_interview job_search land_a_job
      layoff leave_work manager new_job performance_review promoted promotion quit_my_job resign
      resume supervisor to_work work_day workweek 💼`,
    related: `a_raise application apply business client clock_out company customer day_job
      double_shift fired freelance get_fired hired hour_shift hr intern interview job_offer
      job_well_done laid_off lay_off long_shift lose_my_job night_shift not_get_the_job off_work
      office overtime position professional redundancy redundant retire retirement sacked shift
      staff startup unemployed working workload`,
    weak: `career_fair contract department duty hard_work lawyer monday project report role
      salary task team_lead`
  },
  office: {
    direct: `coworking cubicle head_office workspace 🏢`,
    related: `agency at_work boss building co_worker colleague company corporation coworker
      department desk factory firm manager organisation organization warehouse`,
    weak: `elevator employee hr staff work working`
  },
  meeting: {
    direct: `boardroom briefing conference_call demo give_a_speech give_a_talk keynote lecturer
      onboarding one_on_one orientation parents_evening performance_review powerpoint present_my
      presented professor slide_deck slides standup_meeting teach teams_call webinar zoom_call`,
    related: `agenda appraisal brainstorm class client committee consultant convention course
      feedback guest_speaker instructor lesson mentor pitch proposal public_speaking speech
      students summit_meeting training tutor workshop zoom`,
    weak: `boss discussion explain manager review session team`
  },
  handshake: {
    direct: `business_partner close_a_deal close_the_deal get_a_job get_a_job_offer get_a_new_job
      get_hired get_the_job got_selected hire interviewed job_interview land_a_client land_a_job
      negotiate negotiation new_client offer_letter offered_a_job recruiter shake_hand
      sign_the_contract 🤝`,
    related: `agree client collaborate collaboration compromise contract introduce investor
      new_job offer placement recruit sponsor teamwork`,
    weak: `approve customer deal meet selected sign`
  },
  deadline: {
    direct: `against_the_clock behind_schedule crunch due_today due_tomorrow last_minute overdue
      run_out_of_time stay_late still_waiting take_forever time_crunch wait_for waiting_room
      work_late ⌛ ⏳`,
    related: `ahead_of_time count_down delay delayed dmv due impatient in_line in_time jury_duty
      just_in_time layover on_hold postpone procrastinate procrastination queue submission submit
      time_flies urgent wait`,
    weak: `assignment forever hours hurry late patience pending project rush`,
    excluded: `time`
  },
  checklist: {
    direct: `accomplish admin ahead_of_schedule bucket_list catch_up_on caught_up_on check_off
      cross_off get_a_lot_done get_done get_everything_done get_it_done get_lots_done
      get_so_much_done get_stuff_done get_things_done get_work_done life_admin productivity
      run_errand task to_do_list todo ☑ ✅ ✔ 📋`,
    related: `application approval approved audit ballot caught_up chore complete documents
      efficient election errand finish finished_up form goal habit inspection knock_out on_track
      organise organised organize organized plan planned planning plans prepared prioritize
      project quota ready_for register renew resolution sort_out streak submit survey tax_return
      taxes vote voted well_prepared wrap_up`,
    weak: `achieve apply assignment busy decide decision done finally focus insurance licence
      license manage_to prepare progress report routine scheduled sign_up target visa`,
    excluded: `to_do`
  },
  calendar: {
    direct: `annual_leave bank_holiday days_off long_weekend pto reschedule save_the_date tgif
      three_day_weekend time_off week_off 📅 📆 🗓`,
    related: `anniversary appointment booked cancel count_down countdown event new_month
      next_month next_week off_work plan planned planning postpone rain_check reservation
      scheduled sober streak upcoming weekend`,
    weak: `date friday holiday monday saturday sunday`
  },
  smartphone: {
    direct: `airpods android battery_died doomscroll doomscrolling facebook fb followers go_viral
      insta instagram ipad ipod new_phone oneplus phone_died samsung scroll smart_phone snapchat
      tiktok tweet tweeted twitter 📱 📲 🤳`,
    related: `battery bumble charger device duolingo electronics facetime fitbit follower gadget
      hinge kindle likes meme message myspace notification pinterest pokemon_go posted reddit
      reels selfie smartwatch subscriber tablet text texted tinder unfollow whatsapp wordle
      youtube`,
    weak: `online post profile screen upgrade video`
  },
  idea: {
    direct: `aha breakthrough clarity come_up_with epiphany figure_it_out figure_out inspire
      inspired inspiring invent invention it_clicked realisation realization revelation solve
      solved 💡 🧠`,
    related: `clever creative crossword curious decide decision discover discovery escape_room
      experiment fascinating genius innovation learn lesson_learned life_hack motivated motivation
      new_skill perspective philosophy puzzle realise realize research riddle science smart
      strategy sudoku trivia understand wordle`,
    weak: `answer concept design electricity find_out imagine interesting knowledge lamp problem
      reflect`,
    excluded: `light`
  },
  money: {
    direct: `a_raise allowance am_broke bank_account big_tip bill bucks cashback charges cheque
      commission credit_card credit_score debt dime dollars earn earn_money earnings euro
      extra_cash extra_money financial financially free_money get_paid im_broke income increment
      inheritance invoice jackpot loan lottery make_a_sale make_money millionaire nickel overdraft
      overdrawn paid pay_check pay_day pay_my_bill pay_off pay_raise pay_rise pay_the_bill
      paycheck paycheque payroll quid rebate refund reimbursement rupee salary_hike save_money
      save_up sell_my so_broke tax tax_refund taxes tip_me wage wallet 🏦 💰 💲 💳 💵 💶 💷 💸 🤑
      🪙`,
    related: `$ 401k accountant afford atm auction bank benefits bitcoin borrow broke cent charge
      charged cheap coin compensation cost coupon crypto currency deposit discount economical
      expense expensive fee fined frugal fund funding funds gift_card grant hike_in honorarium
      incentive insurance invest investment lend loaned luxury make_a_profit mortgage mturk
      overcharged owe parking_ticket pay payment paypal penny pension pension_fund price profit
      raise receipt rent repay retirement_account rich salary save saving scholarship scratch_off
      sell side_hustle sold speeding_ticket spend_money stipend stocks thrifty tipped tips
      unemployment valuable venmo wealth wealthy £ € ₹`,
    weak: `account bargain bought buy check credit deal donate extra free pounds purchase reward
      sale tip`
  },
  chart: {
    direct: `analytics bitcoin credit_score crypto cryptocurrency dividend invest investment kpi
      metrics portfolio promoted quarterly revenue sales_target shares stock stock_market trading
      💹 📈 📉 📊`,
    related: `a_raise accounting analysis business data economy efficiency followers growth_spurt
      improve improvement increase level_up lose_weight marketing milestone performance
      productivity quota raise report results spreadsheet startup subscriber weight_loss`,
    weak: `budget gain goal rank rating score sell successful target`
  },
  school: {
    direct: `campus classmate classroom detention elementary field_trip first_day_of_school
      freshman headteacher high_school homeschool middle_school parents_evening pre_k prek
      preschool primary_school principal pta recess school_run school_work schoolmate schoolwork
      semester sophomore yearbook 🎒 🏫 🚸`,
    related: `academy algebra biology chemistry college course daycare education enrol enroll
      faculty geography grade homework learn lecture lesson math maths nursery physics professor
      pupil students study studying teacher term tuition tutor uni university`,
    weak: `assignment english history science subject teach`
  },
  writing: {
    direct: `article assignment author blog blog_post bullet_journal calligraphy dissertation
      draft handwriting hw manuscript morning_pages my_paper nanowrimo pen poetry research_paper
      school_work schoolwork screenplay short_story stationery term_paper thesis writer ✍ ✏ 📒
      📓 📔 📝 🖊 🖋`,
    related: `assignments chapter coursework cover_letter cram crossword cv doodle draw edit
      editor essay journalist learn lyrics math maths note paper paragraph poet publish report
      research resume revise revising revision script sketch translate typed worksheet`,
    weak: `application course french language lesson letter spanish story words`
  },
  exam: {
    direct: `a_levels a_plus ace_it ace_my aced an_a bar_exam cram dean_list distinction
      examination exams_over final_exam flunk full_marks gcse gmat good_grade good_marks gpa
      grading gre honor_roll ielts lsat marking mcat midterms mock_exam nclex pass_my pass_the
      percentile revise revising sats straight_a test_score toefl 💯`,
    related: `algebra biology calculus certificate certification chem chemistry driving_test
      entrance evaluation fail failed final grades math maths passed physics practical
      qualification qualified qualify rank result results score study studying`,
    weak: `assignment course essay mark pass semester`
  },
  graduation: {
    direct: `accepted_into accepted_to admission alumni bachelors convocation doctorate
      get_accepted grad grad_school graduated law_school masters mba med_school medical_school phd
      scholarship valedictorian viva 🎓`,
    related: `academic acceptance_letter accepted campus certificate certification certified dean
      dissertation engineering enrol enroll major_in psychology qualified semester thesis`,
    weak: `ceremony course professor`
  }
};
